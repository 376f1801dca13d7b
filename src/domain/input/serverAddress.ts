import ipaddr from 'ipaddr.js';

import { parseUrl } from '@/utils/parse';
import { tidy } from '@/utils/text';

const HOME_NAME = /^localhost$|\.(?:localhost|local|home\.arpa)$/;
const HOME_RANGES = ['loopback', 'private', 'uniqueLocal'];

function isAtHome(url: URL): boolean {
  const host = url.hostname.toLowerCase().replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host) ? HOME_RANGES.includes(ipaddr.process(host).range()) : HOME_NAME.test(host);
}

/** Plain http would show keys and queries to the world, so it may go only to this device or the home network. */
export function isSafeAddress(address: string): boolean {
  const url = parseUrl(address);
  return url !== null && (url.protocol === 'https:' || (url.protocol === 'http:' && isAtHome(url)));
}

/** The base address of a model server, from the forms in which people copy it. */
export function parseModelAddress(input: string): string | null {
  const text = tidy(input);
  const hasScheme = /^[a-z]+:\/\//i.test(text);
  const url = /\s/.test(text) ? null : parseUrl(hasScheme ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return null;
  const protocol = !hasScheme && isAtHome(url) ? 'http:' : url.protocol;
  const path = url.pathname.replace(/\/+$/, '').replace(/\/chat\/completions$/, '');
  return `${protocol}//${url.host}${path || '/v1'}`;
}
