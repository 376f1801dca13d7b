import type { IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { createSampleLibrary } from '@/services/videoData/sampleLibrary';
import { SAMPLE_TOPICS } from '@/services/videoData/sampleTopics';

import { listen, type Listening } from './listen';
import { ANSWERS, type Params, type World } from './youtubeAnswers';
import { REFUSALS, type Reply } from './youtubeErrors';

export interface Logged {
  /** A Data API method, or "model". */
  method: string;
  params: Params;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A promise holds the answer back until it settles. Undefined leaves the request to be answered as usual. */
type Intervention = Reply | 'drop' | undefined;

export interface LoopbackApi extends Listening, World {
  log: Logged[];
  latencyMs: number;
  /** The model's answer. */
  phrases: string[];
  mostSearchesAtOnce: number;
  intervene(request: Logged): Intervention | Promise<Intervention>;
  count(method: string): number;
}

export const modelReply = (content: string, extra: object = {}): Reply => [
  200,
  { choices: [{ message: { content, ...extra } }] },
];

/** YouTube's Data API over the sample library, and a model server, for the real HTTP clients to talk to. */
export async function startLoopbackApi(): Promise<LoopbackApi> {
  let searchesAtOnce = 0;

  function usualReply({ method, params }: Logged): Reply {
    if (method === 'model') return modelReply(JSON.stringify({ items: api.phrases }));
    if (params.key === 'invalid') return REFUSALS.badKey;
    return ANSWERS[method]?.(params, api) ?? REFUSALS.badRequest;
  }

  const server = await listen(async (request, response) => {
    response
      .setHeader('Access-Control-Allow-Origin', '*')
      .setHeader('Access-Control-Allow-Headers', 'content-type, authorization');
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();

    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    const method =
      url.pathname === '/v1/chat/completions' ? 'model' : url.pathname.replace('/youtube/v3/', '');
    const logged = {
      method,
      params: Object.fromEntries(url.searchParams),
      headers: request.headers,
      body: await text(request),
    };
    api.log.push(logged);

    const isSearch = Number(method === 'search');
    api.mostSearchesAtOnce = Math.max(api.mostSearchesAtOnce, (searchesAtOnce += isSearch));
    const latency = sleep(method === 'model' ? 0 : api.latencyMs);
    const reply = (await api.intervene(logged)) ?? usualReply(logged);
    await latency;
    searchesAtOnce -= isSearch;

    if (reply === 'drop') return void response.destroy();
    const [status, body, headers] = reply;
    response.writeHead(status, {
      'Content-Type': typeof body === 'string' ? 'text/html' : 'application/json',
      'Cache-Control': 'no-store',
      'Access-Control-Expose-Headers': '*',
      ...headers,
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  const api: LoopbackApi = {
    ...server,
    catalogue: createSampleLibrary(Date.now()),
    pin: null,
    log: [],
    latencyMs: 0,
    phrases: (SAMPLE_TOPICS[0]?.phrases ?? [])
      .slice(0, 30)
      .map((pattern) => pattern.replace('_', 'home workout')),
    mostSearchesAtOnce: 0,
    intervene: () => undefined,
    count: (method) => api.log.filter((request) => request.method === method).length,
  };
  return api;
}
