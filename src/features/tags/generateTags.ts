import type { EntryOf } from '@/domain/model/history';
import type { SearchScope } from '@/domain/model/keywordRun';
import { tagsThatFit } from '@/domain/metadata/tagLimit';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';
import { isPresent } from '@/utils/collections';

import { FEWEST_TAGS, rankTags, tagsFrom } from './rankTags';

const TOP_VIDEOS = 10;

export function generateTags({
  phrase,
  source,
  locale,
}: SearchScope & { phrase: string }): AppThunk<Promise<Draft<EntryOf<'tags'>>>> {
  return async (_dispatch, _getState, { videoData }) => {
    const data = videoData[source];
    const ids = (await data.search({ phrase, locale })).hits.map(({ videoId }) => videoId);
    const top = (await data.videos(ids.slice(0, TOP_VIDEOS))).filter(isPresent);
    const next = rankTags(top).length < FEWEST_TAGS ? await data.videos(ids.slice(TOP_VIDEOS)) : [];
    const { tags, videosUsed } = tagsFrom(top, next.filter(isPresent));
    const output = { tags, selected: tagsThatFit(tags), videosUsed };
    return { tool: 'tags', input: phrase, title: phrase, sample: source === 'sample', output };
  };
}
