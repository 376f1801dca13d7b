import { indexText, shareFound, termsOf } from '@/domain/language/words';
import type { Evidence, Placing, RankedVideo } from '@/domain/model/keywordRun';
import type { SearchPage, Video } from '@/domain/model/video';
import { countWhere, isPresent } from '@/utils/collections';

export const TOP_PLACES = 10;

export function topHits(page: SearchPage): SearchPage['hits'] {
  return page.hits.slice(0, TOP_PLACES);
}

export function placingOf(channelId: string | undefined, { hits }: SearchPage): Placing | undefined {
  const hit = hits.find((other) => other.channelId === channelId);
  return hit && { ...hit, place: hits.indexOf(hit) + 1 };
}

function ranked({ tags, likes, comments, ...video }: Video, subscribers: number | null = null): RankedVideo {
  return { ...video, subscribers };
}

/** `videos` and `subscribers` are in the order of the page's top hits. */
export function evidenceFrom(
  phrase: string,
  { totalResults, fetchedAt }: Pick<SearchPage, 'totalResults' | 'fetchedAt'>,
  videos: readonly (Video | null)[],
  subscribers: readonly (number | null)[],
): Evidence {
  const terms = termsOf(phrase);
  const sharesWord = (text: string): boolean => shareFound(terms, indexText(text)) > 0;
  return {
    totalResults,
    top: videos.map((video, place) => video && ranked(video, subscribers[place])),
    // A search for a channel's name finds its videos, whose titles need not repeat it.
    onTopic: countWhere(videos.filter(isPresent), ({ title, channelTitle, tags }) =>
      [title, channelTitle, ...tags].some(sharesWord),
    ),
    measuredAt: fetchedAt,
  };
}
