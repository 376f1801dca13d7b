import type { EntryOf } from '@/domain/model/history';
import { askOrNothing, authorOf } from '@/services/textModel/withTemplates';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import type { DescriptionBrief } from './form';
import { writeDescription } from './writeDescription';

/** Takes only the topic and keywords: chapters and social links never go to the model. */
function promptFor(topic: string, keywords: readonly string[]): string {
  const workingIn = keywords.length > 0 ? ` Work in these keywords: ${JSON.stringify(keywords)}.` : '';
  return (
    `Write a YouTube description for a video about ${JSON.stringify(topic)}, in the language of that subject.${workingIn} ` +
    'The first item is a hook of at most 140 characters. Two or three short paragraphs follow, one to an item. ' +
    'Use no links, hashtags, timestamps or year.'
  );
}

export function generateDescription(
  brief: DescriptionBrief,
): AppThunk<Promise<Draft<EntryOf<'description'>>>> {
  return async (_dispatch, getState, { textModel }) => {
    const model = textModel();
    const { sections, fromModel } = writeDescription(
      brief,
      getState().settings.locale.language,
      await askOrNothing(model, promptFor(brief.topic, brief.keywords)),
    );
    const output = { author: authorOf(model, fromModel, 2), ...sections };
    return { tool: 'description', input: brief.topic, title: brief.topic, sample: false, output };
  };
}
