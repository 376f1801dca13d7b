import { Failure } from '@/domain/model/failure';
import { MAX_SEARCHES_PER_CHECK, type Rank, RANK_DEPTH, type TrackedItem } from '@/domain/model/tracking';
import type { SearchPage } from '@/domain/model/video';
import type { VideoData } from '@/services/videoData/types';
import { isWithin, MINUTE_MS } from '@/utils/time';

export interface Finding {
  rank: Rank;
  /** When the page that settled it was fetched. */
  checkedAt: string;
  /** The ids of every video above it, best first. Empty if it is unranked. */
  above: string[];
}

export type Occasion = 'first' | 'daily' | 'manual';

/** Short enough that pages fetched apart still make up one ranking. */
export const SAME_ROUND_MS = 15 * MINUTE_MS;

/** A video's rank, if this first page holds it. */
export function placeOn(page: SearchPage | null, videoId: string | undefined): Rank {
  const index = page?.hits.findIndex((hit) => hit.videoId === videoId) ?? -1;
  return index < 0 ? null : index + 1;
}

/**
 * Finds a video's place in the top 100. Except in a manual check, a cached first page answers if it holds the video.
 * One that does not proves nothing, since the video may be newer than the page. By a daily check it cannot be, so
 * videos on one keyword share their pages.
 */
export async function scanRank(
  data: VideoData,
  { videoId, keyword, locale }: Pick<TrackedItem, 'videoId' | 'keyword' | 'locale'>,
  occasion: Occasion,
): Promise<Finding> {
  const seen = new Set<string>();
  // YouTube sometimes sends no videos although it counts more. An empty page after them all is just the end.
  const isFaulty = (page: SearchPage): boolean => page.hits.length === 0 && page.totalResults > seen.size;
  let pageToken: string | undefined;

  for (let searches = 1; ; searches++) {
    const reuse = (held: SearchPage): boolean =>
      (occasion !== 'manual' && searches === 1 && placeOn(held, videoId) !== null) ||
      (occasion === 'daily' && isWithin(SAME_ROUND_MS, held.fetchedAt, Date.now()) && !isFaulty(held));
    const page = await data.search({ phrase: keyword, locale, pageToken }, { reuse });
    if (isFaulty(page)) throw new Failure('emptyPage');
    // A video can be on two pages, and takes only its first place.
    for (const hit of page.hits) seen.add(hit.videoId);
    const ranking = [...seen].slice(0, RANK_DEPTH);
    const index = ranking.indexOf(videoId);
    if (index >= 0) return { rank: index + 1, checkedAt: page.fetchedAt, above: ranking.slice(0, index) };
    if (seen.size >= RANK_DEPTH || !page.nextPageToken || searches === MAX_SEARCHES_PER_CHECK)
      return { rank: null, checkedAt: page.fetchedAt, above: [] };
    pageToken = page.nextPageToken;
  }
}
