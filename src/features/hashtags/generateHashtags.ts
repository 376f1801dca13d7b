import type { EntryOf } from '@/domain/model/history';
import { askOrNothing, authorOf } from '@/services/textModel/withTemplates';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import { GROUPS, hashtagGroups } from './hashtagGroups';

export function generateHashtags(topic: string): AppThunk<Promise<Draft<EntryOf<'hashtags'>>>> {
  return async (_dispatch, getState, { textModel }) => {
    const model = textModel();
    const answers = await Promise.all(
      GROUPS.map(({ wanted }) =>
        askOrNothing(model, `List 12 ${wanted} YouTube hashtags for a video about ${JSON.stringify(topic)}.`),
      ),
    );
    const { groups, fromModel, fromTemplates } = hashtagGroups(
      topic,
      getState().settings.locale.language,
      answers,
    );
    const author = authorOf(model, fromModel, fromModel + fromTemplates);
    return { tool: 'hashtags', input: topic, title: topic, sample: false, output: { author, groups } };
  };
}
