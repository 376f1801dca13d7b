import { MAX_SEARCHES_PER_CHECK, type Rank, RANK_DEPTH, type TrackedItem } from '@/domain/model/tracking';
import type { SearchPage } from '@/domain/model/video';
import type { VideoData } from '@/services/videoData/types';
import { isWithin, MINUTE_MS } from '@/utils/time';

export interface Finding {
  rank: Rank;
  /** When the page that settled it was fetched. */
  checkedAt: string;
}

export type Occasion = 'first' | 'daily' | 'manual';

/** Short enough that pages fetched apart still make up one ranking. */
const SAME_ROUND_MS = 15 * MINUTE_MS;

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
  const holdsVideo = (page: SearchPage): boolean => page.hits.some((hit) => hit.videoId === videoId);
  let pageToken: string | undefined;

  for (let searches = 1; ; searches++) {
    const reuse = (held: SearchPage): boolean =>
      (occasion !== 'manual' && searches === 1 && holdsVideo(held)) ||
      (occasion === 'daily' && isWithin(SAME_ROUND_MS, held.fetchedAt, Date.now()));
    const page = await data.search({ phrase: keyword, locale, pageToken }, { reuse });
    // A video can be on two pages, and takes only its first place.
    for (const hit of page.hits) seen.add(hit.videoId);
    const place = [...seen].indexOf(videoId) + 1;
    if (place > 0 || seen.size >= RANK_DEPTH || !page.nextPageToken || searches === MAX_SEARCHES_PER_CHECK) {
      return { rank: place > 0 && place <= RANK_DEPTH ? place : null, checkedAt: page.fetchedAt };
    }
    pageToken = page.nextPageToken;
  }
}
