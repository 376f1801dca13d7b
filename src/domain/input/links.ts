import { isPresent, listOf } from '@/utils/collections';
import { parseUrl } from '@/utils/parse';
import { tidy, withoutEmoji } from '@/utils/text';

export interface ChannelRef {
  /** A `custom` name comes from a /c/ address, which nothing in the API can look up. */
  kind: 'id' | 'handle' | 'user' | 'custom';
  name: string;
}

const VIDEO_ID = /^[\w-]{11}$/;
const LEADING_VIDEO_ID = /^[\w-]{11}(?![\w-])/;
const CHANNEL_ID = /^UC[\w-]{22}$/;
const CHANNEL_NAME = /^[\p{L}\p{M}\p{N}._·-]{1,100}$/u;

const HOST = /(?:^|\.)(?:youtube(?:-nocookie|kids)?\.com|youtu\.be)$/;
/** Search results and social apps pass a link through an address of their own. */
const WRAPPER_HOST =
  /(?:^|\.)(?:google\.(?:com?\.)?[a-z]{2,3}|duckduckgo\.com|lm?\.(?:facebook|instagram|messenger)\.com)$/;
const ONWARD_PARAMETERS = listOf('continue, u, url, q, uddg, imgrefurl');
// Matches any site's address whole, so that "example.com/youtu.be/…" is not taken for ours.
const ADDRESS = /(?<![\w.-])(?:[\w-]+\.)+[a-z]{2,}(?::\d+)?[/?#][^\s<>"\]]*/gi;
const APP_LINK = /^(?:vnd\.)?youtube:(?:\/\/)?(?:watch\?v=)?([\w-]{11})(?![\w.-])/i;
const WRAPPING = /^[("'<[«]+|[)"'>\]».,;:!?。、]+$/g;

const VIDEO_PATHS = new Set(listOf('watch, shorts, live, embed, v, e, video'));
/** Eleven letters long, like an id, but not one. */
const EMBED_PAGES = new Set(['videoseries', 'live_stream']);
const SITE_PAGES = new Set([
  ...VIDEO_PATHS,
  ...listOf(`watch_popup, playlist, results, feed, post, clip, hashtag, redirect, attribution_link, channel, user, c,
    account, about, premium, gaming, upload, signin, t, m`),
]);

interface Address {
  host: string;
  path: string[];
  query: URLSearchParams;
}

function decoded(segment: string): string {
  try {
    return decodeURIComponent(segment).normalize('NFC');
  } catch {
    return segment;
  }
}

function wrappedBy({ searchParams, hash }: URL): string[] {
  // Google plays a video over its results, and names it in the fragment.
  const playing = /\bvid:([\w-]+)/.exec(hash)?.[1];
  return [...ONWARD_PARAMETERS.map((name) => searchParams.get(name)), playing && watchUrl(playing)].filter(
    isPresent,
  );
}

/** YouTube's addresses in a text, with any that a redirect wraps read out of it. */
function addressesIn(text: string): Address[] {
  return (text.match(ADDRESS) ?? []).flatMap((found): Address[] => {
    const url = parseUrl(`https://${found.replace(WRAPPING, '').replace(/&amp;/g, '&')}`);
    const host = url?.hostname.toLowerCase() ?? '';
    if (!url) return [];
    if (WRAPPER_HOST.test(host)) return wrappedBy(url).flatMap(addressesIn);
    if (!HOST.test(host)) return [];
    const onward = url.searchParams.get('continue') ?? url.searchParams.get('u');
    if (onward) return addressesIn(onward.startsWith('/') ? `youtube.com${onward}` : onward);
    return [{ host, path: url.pathname.split('/').filter(Boolean).map(decoded), query: url.searchParams }];
  });
}

function videoIdAt({ host, path: [first = '', second], query }: Address): string | null {
  const page = first.toLowerCase();
  const candidates = [
    (page === '' || page === 'watch' || page === 'watch_popup') && query.get('v'),
    VIDEO_PATHS.has(page) && second,
    host.endsWith('youtu.be') && first,
  ];
  const id = candidates.map((candidate) => (candidate || '').match(LEADING_VIDEO_ID)?.[0]).find(isPresent);
  return id && !EMBED_PAGES.has(id) ? id : null;
}

function named(kind: ChannelRef['kind'], name = ''): ChannelRef | null {
  return (kind === 'id' ? CHANNEL_ID : CHANNEL_NAME).test(name) ? { kind, name } : null;
}

function channelAt({ host, path: [first = '', second = ''] }: Address): ChannelRef | null {
  const page = first.toLowerCase();
  if (host.endsWith('youtu.be')) return null;
  if (first.startsWith('@')) return named('handle', first.slice(1));
  if (page === 'channel')
    return second.startsWith('@') ? named('handle', second.slice(1)) : named('id', second);
  if (page === 'user') return named('user', second);
  if (page === 'c') return named('custom', second);
  return SITE_PAGES.has(page) ? null : named('custom', first);
}

const unwrapped = (input: string): string => tidy(withoutEmoji(input)).replace(WRAPPING, '');

/** The id of the video that a link, a shared message or a bare id names. */
export function parseVideoLink(input: string): string | null {
  const text = unwrapped(input);
  if (VIDEO_ID.test(text)) return text;
  return text.match(APP_LINK)?.[1] ?? addressesIn(text).map(videoIdAt).find(isPresent) ?? null;
}

export function parseChannelLink(input: string): ChannelRef | null {
  const text = unwrapped(input);
  if (CHANNEL_ID.test(text)) return { kind: 'id', name: text };
  if (text.startsWith('@')) return named('handle', text.slice(1));
  const linked = addressesIn(text).map(channelAt).find(isPresent);
  // A bare name may or may not be the handle, so it is confirmed like a /c/ name.
  return linked ?? (HOST.test(text.toLowerCase()) ? null : named('custom', text));
}

export function watchUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${videoId}`;
}
