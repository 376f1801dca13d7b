import { entryKey, type EntryOf, type OutputOf } from '@/domain/model/history';
import { scopedKey, type SearchScope } from '@/domain/model/keywordRun';
import { newEntry } from '@/store/newEntry';
import { selectMyChannel } from '@/store/selectors';
import type { AppThunk } from '@/store/services';
import { findTagEntry, saveTagEntry } from '@/store/tagEntries';
import { isPresent } from '@/utils/collections';

import { suggestTagsFrom } from './rankTags';
import { withChoicesOf } from './tagChoices';

type Tags = OutputOf<'tags'>;

function fetchTags({ source, locale }: SearchScope, phrase: string): AppThunk<Promise<Tags>> {
  return async (_dispatch, getState, { videoData }) => {
    const data = videoData[source];
    const topic = { phrase, ownName: selectMyChannel(getState(), source)?.title };
    const ids = (await data.search({ phrase, locale })).hits.map(({ videoId }) => videoId);
    return suggestTagsFrom(topic, ids, async (wanted) => (await data.videos(wanted)).filter(isPresent));
  };
}

export function reviseTags(entry: EntryOf<'tags'>, revision: (tags: Tags) => Tags): AppThunk {
  return (_dispatch, _getState, { history }) =>
    void history.revise(entryKey(entry), (saved) =>
      saved.tool === 'tags' ? { ...saved, output: revision(saved.output) } : saved,
    );
}

/** A phrase has one entry in History. Asking again brings that up to date, and keeps what the creator chose. */
export function generateTags({
  phrase,
  ...scope
}: SearchScope & { phrase: string }): AppThunk<Promise<EntryOf<'tags'>>> {
  return (dispatch, _getState, { queries }) => {
    async function makeOrUpdateEntry(): Promise<EntryOf<'tags'>> {
      const output = await dispatch(fetchTags(scope, phrase));
      const earlier = await dispatch(findTagEntry(scope, phrase));
      if (earlier) {
        dispatch(reviseTags(earlier, (chosen) => withChoicesOf(chosen, output)));
        return earlier;
      }
      const sample = scope.source === 'sample';
      const entry = newEntry({ tool: 'tags', input: phrase, title: phrase, sample, output });
      dispatch(saveTagEntry(scope, entry));
      return entry;
    }
    // Two screens that ask at once share one answer, and so one entry.
    return queries.fetchQuery({
      queryKey: ['tagEntry', scopedKey(scope, phrase)],
      queryFn: makeOrUpdateEntry,
    });
  };
}
