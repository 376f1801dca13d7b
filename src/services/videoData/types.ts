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
  searchesToKeep?: number;
  /** Once it is aborted, the search is not sent or retried. One that is in flight is paid for, and goes on. */
  signal?: AbortSignal;
}

export interface LookUpPolicy {
  /** Asks YouTube even if an answer is cached. */
  fresh?: boolean;
}

/** YouTube's public data. Every method rejects with a Failure and nothing else. */
export interface VideoData {
  search(query: SearchQuery, policy?: SearchPolicy): Promise<SearchPage>;
  /** In the order asked for, with null for a video that is private or gone. */
  videos(ids: readonly string[]): Promise<(Video | null)[]>;
  /** For a link that the creator gave: a cached "not found" is not trusted, as the video may be public by now. */
  video(id: string, policy?: LookUpPolicy): Promise<Video | null>;
  /** In the order asked for, with null for a hidden count. */
  subscribers(channelIds: readonly string[]): Promise<(number | null)[]>;
  channel(ref: ChannelRef, policy?: LookUpPolicy): Promise<Channel | null>;
  uploads(channel: Channel, count: number, policy?: LookUpPolicy): Promise<Upload[]>;
  /** The page, if it can be had without spending a search. */
  freePage(query: SearchQuery): Promise<SearchPage | undefined>;
  /** How many searches the first pages of these phrases would spend. */
  costOf(phrases: readonly string[], locale: SearchLocale): number;
  /** Calls back when a cost may have fallen. */
  subscribeToCosts(listener: () => void): () => void;
}

/** The bare requests, with no cache, pooling, retries or allowance. */
export interface VideoRequests extends Pick<VideoData, 'videos' | 'subscribers'> {
  search(query: SearchQuery): Promise<SearchPage>;
  channel(ref: ChannelRef): Promise<Channel | null>;
  uploads(channel: Channel, count: number): Promise<Upload[]>;
}
