import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sirv from 'sirv';

import { listen, type Listening } from './listen';

export const SITE_FOLDER = '.build/site';
/** Built into the test site, and swapped as it is served, so that each test can have an API of its own. */
export const PLACEHOLDER_ORIGIN = 'http://api-origin.invalid';

/** A plain static server, with no fallback to index.html. */
export function serveSite(apiOrigin: string): Promise<Listening> {
  const files = sirv(SITE_FOLDER);
  return listen((request, response) => {
    if (!request.url?.endsWith('.js')) return files(request, response);
    const bundle = readFileSync(join(SITE_FOLDER, request.url), 'utf8').replaceAll(
      PLACEHOLDER_ORIGIN,
      apiOrigin,
    );
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(bundle);
  });
}
