import type { ChannelRef } from '@/domain/input/links';
import type { Channel, SearchLocale, SearchPage, Upload, Video } from '@/domain/model/video';

/** A page of 50 costs the same as a page of 5, so every search asks for all that it may. */
export const PAGE_SIZE = 50;

export interface SearchQuery {
  phrase: string;
  locale: SearchLocale;
  pageToken?: string;
}

interface SearchPolicy {
  /** Whether a cached page will do. By default it will. */
  reuse?: (page: SearchPage) => boolean;
  /** How many of the day's searches must be left over. */
  leave?: number;
  /** Wraps the spending of a search once its turn has come, so that a run can refuse it or see it fail. */
  guard?: (spend: () => Promise<SearchPage>) => Promise<SearchPage>;
}

/** YouTube's public data. Every method rejects with a Failure and nothing else. */
export interface VideoData {
  search(query: SearchQuery, policy?: SearchPolicy): Promise<SearchPage>;
  /** In the order asked for, with null for a video that is private or gone. */
  videos(ids: readonly string[]): Promise<(Video | null)[]>;
  /** For a link that the creator gave: a cached "not found" is not trusted, as the video may be public by now. */
  video(id: string): Promise<Video | null>;
  /** In the order asked for, with null for a hidden count. */
  subscribers(channelIds: readonly string[]): Promise<(number | null)[]>;
  channel(ref: ChannelRef): Promise<Channel | null>;
  uploads(channel: Channel, count: number): Promise<Upload[]>;
  /** Whether this search would use none of the day's allowance. */
  isFree(query: SearchQuery): Promise<boolean>;
}

/** The bare requests, with no cache, pooling or allowance. */
export type VideoRequests = Pick<VideoData, 'videos' | 'subscribers' | 'channel' | 'uploads'> & {
  search(query: SearchQuery): Promise<SearchPage>;
};
