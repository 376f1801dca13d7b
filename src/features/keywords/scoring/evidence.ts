import type { Evidence } from '@/domain/model/keywordRun';
import type { SearchPage, Video } from '@/domain/model/video';
import { indexText, shareFound, termsOf } from '@/domain/language/words';

import { TOP_PLACES } from './specFigures';

export function topHits(page: SearchPage): SearchPage['hits'] {
  return page.hits.slice(0, TOP_PLACES);
}

/** `videos` and `subscribers` are in the order of the page's top hits. */
export function evidenceFrom(
  phrase: string,
  page: SearchPage,
  videos: readonly (Video | null)[],
  subscribers: readonly (number | null)[],
): Evidence {
  const terms = termsOf(phrase);
  const top = videos.flatMap((video, place) => {
    if (!video) return [];
    const { id, title, channelTitle, publishedAt, thumbnailUrl, views, tags } = video;
    const phraseInTitle = shareFound(terms, indexText(title)) === 1;
    const relevance = phraseInTitle ? 1 : shareFound(terms, indexText([title, ...tags].join(' ')));
    return {
      id,
      title,
      channelTitle,
      publishedAt,
      thumbnailUrl,
      views,
      subscribers: subscribers[place] ?? null,
      phraseInTitle,
      relevance,
    };
  });
  return { totalResults: page.totalResults, top, measuredAt: page.fetchedAt };
}
