import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { z } from 'zod';

import { Failure } from '@/domain/model/failure';
import { Channel, Count, SearchPage, Upload, Video } from '@/domain/model/video';
import type { Cacheable, ResponseCache } from '@/services/responseCache';
import { countWhere, isPresent } from '@/utils/collections';

import { withRetries } from './retries';
import { type LookUpPolicy, PAGE_SIZE, type SearchQuery, type VideoData, type VideoRequests } from './types';

export const MAX_SEARCHES_IN_FLIGHT = 6;

/** Counts a search against the day's allowance, or refuses it. */
export type SearchMeter = <T>(searchesToKeep: number, search: () => Promise<T>) => Promise<T>;

const MaybeVideo = Video.nullable();
const MaybeChannel = Channel.nullable();
const Uploads = z.array(Upload);

const searchEntry = ({ phrase, locale, pageToken = '' }: SearchQuery): Cacheable<SearchPage> => ({
  key: ['search', locale.region, locale.language, phrase, pageToken],
  schema: SearchPage,
});

/** A cached "not found" is never trusted, as the thing may be public by now. */
const reuseUnder =
  ({ fresh }: LookUpPolicy = {}) =>
  (held: unknown): boolean =>
    !fresh && isPresent(held);

/** Ids asked for in the same moment share requests of up to 50. */
function pooled<T>(request: (ids: readonly string[]) => Promise<T[]>): DataLoader<string, T> {
  return new DataLoader((ids) => withRetries(() => request(ids)), {
    cache: false,
    maxBatchSize: PAGE_SIZE,
    // The default moment differs between a phone, a browser and Node.
    batchScheduleFn: (send) => setTimeout(send, 0),
  });
}

/** YouTube's API behind the cache, the request pools, retries and the day's allowance. */
export function createLiveVideoData(
  requests: VideoRequests,
  cache: ResponseCache,
  meter: SearchMeter,
): VideoData {
  const inTurn = pLimit(MAX_SEARCHES_IN_FLIGHT);
  const videoPool = pooled(requests.videos);
  const subscriberPool = pooled(requests.subscribers);

  const video = (id: string, reuse?: (held: Video | null) => boolean): Promise<Video | null> =>
    cache.get({ key: ['video', id], schema: MaybeVideo }, () => videoPool.load(id), reuse);

  const subscribers = async (id: string): Promise<number | null> =>
    id ? cache.get({ key: ['subscribers', id], schema: Count }, () => subscriberPool.load(id)) : null;

  return {
    async search(query, { reuse = () => true, searchesToKeep = 0, signal } = {}) {
      const entry = searchEntry(query);
      const held = await cache.peek(entry);
      if (held && reuse(held)) return held;
      // YouTube charges for each attempt.
      const attempt = (): Promise<SearchPage> => meter(searchesToKeep, () => requests.search(query));
      return inTurn(() => {
        if (signal?.aborted) throw new Failure('stopped');
        // The cache is asked again, since another tool may have made this search while it waited its turn.
        return cache.get(entry, () => withRetries(attempt, signal), reuse);
      });
    },
    videos: (ids) => Promise.all(ids.map((id) => video(id))),
    video: (id, policy) => video(id, reuseUnder(policy)),
    subscribers: (channelIds) => Promise.all(channelIds.map(subscribers)),
    channel: (ref, policy) =>
      cache.get(
        { key: ['channel', ref.kind, ref.name], schema: MaybeChannel },
        () => withRetries(() => requests.channel(ref)),
        reuseUnder(policy),
      ),
    uploads: (channel, count, policy) =>
      cache.get(
        { key: ['uploads', channel.id, String(count)], schema: Uploads },
        () => withRetries(() => requests.uploads(channel, count)),
        reuseUnder(policy),
      ),
    freePage: (query) => cache.peek(searchEntry(query)),
    costOf: (phrases, locale) =>
      countWhere([...new Set(phrases)], (phrase) => !cache.has(searchEntry({ phrase, locale }))),
    subscribeToCosts: (listener) => cache.subscribe('search', listener),
  };
}
