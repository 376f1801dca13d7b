import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import { z } from 'zod';

import { Channel, Count, SearchPage, Upload, Video } from '@/domain/model/video';
import type { Cacheable, ResponseCache } from '@/services/responseCache';
import { isPresent } from '@/utils/collections';

import { PAGE_SIZE, type SearchQuery, type VideoData, type VideoRequests } from './types';

export const MAX_SEARCHES_IN_FLIGHT = 6;

/** Counts a search against the day's allowance, or refuses it. */
export type SearchMeter = <T>(leave: number, search: () => Promise<T>) => Promise<T>;

const MaybeVideo = Video.nullable();
const MaybeChannel = Channel.nullable();
const Uploads = z.array(Upload);

const searchEntry = ({ phrase, locale, pageToken = '' }: SearchQuery): Cacheable<SearchPage> => ({
  key: ['search', locale.region, locale.language, phrase, pageToken],
  schema: SearchPage,
});

/** Ids asked for in the same moment share requests of up to 50. */
function pooled<T>(request: (ids: readonly string[]) => Promise<T[]>): DataLoader<string, T> {
  return new DataLoader(request, {
    cache: false,
    maxBatchSize: PAGE_SIZE,
    // The default moment differs between a phone, a browser and Node.
    batchScheduleFn: (send) => setTimeout(send, 0),
  });
}

/** YouTube's API behind the cache, the request pools and the day's allowance. */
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
    async search(query, { reuse = () => true, leave = 0, guard } = {}) {
      const entry = searchEntry(query);
      const held = await cache.peek(entry);
      if (held && reuse(held)) return held;
      // The cache is asked again, since another tool may have made this search while it waited its turn.
      const spend = (): Promise<SearchPage> =>
        cache.get(entry, () => meter(leave, () => requests.search(query)), reuse);
      return inTurn(() => (guard ? guard(spend) : spend()));
    },
    videos: (ids) => Promise.all(ids.map((id) => video(id))),
    video: (id) => video(id, isPresent),
    subscribers: (channelIds) => Promise.all(channelIds.map(subscribers)),
    channel: (ref) =>
      cache.get(
        { key: ['channel', ref.kind, ref.name], schema: MaybeChannel },
        () => requests.channel(ref),
        isPresent,
      ),
    uploads: (channel, count) =>
      cache.get({ key: ['uploads', channel.id, String(count)], schema: Uploads }, () =>
        requests.uploads(channel, count),
      ),
    isFree: async (query) => isPresent(await cache.peek(searchEntry(query))),
  };
}
