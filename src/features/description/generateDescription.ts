import type { EntryOf } from '@/domain/model/history';
import { askOrNothing, authorOf } from '@/services/textModel/withTemplates';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import type { DescriptionBrief } from './form';
import { typedSections, writeDescription } from './writeDescription';

/** Takes only the topic and keywords: chapters and social links never go to the model. */
function promptFor(topic: string, keywords: readonly string[]): string {
  const workingIn = keywords.length > 0 ? ` Work in these keywords: ${JSON.stringify(keywords)}.` : '';
  return (
    `Write a YouTube description for a video about ${JSON.stringify(topic)}, in the language of that subject.${workingIn} ` +
    'The first item is a hook of at most 140 characters. Two or three short paragraphs follow, one to an item. ' +
    'Use no links, hashtags, timestamps or year.'
  );
}

/** An edit of a `saved` description that leaves its topic and keywords alone keeps its wording. */
export function generateDescription(
  brief: DescriptionBrief,
  saved?: EntryOf<'description'>,
): AppThunk<Promise<Draft<EntryOf<'description'>>>> {
  return async (_dispatch, getState, { textModel }) => {
    const { topic, keywords } = brief;
    const details = { tool: 'description', input: topic, title: topic, sample: false } as const;
    if (saved?.input === topic && (saved.output.keywords ?? []).join() === keywords.join())
      return { ...details, output: { ...saved.output, ...typedSections(brief) } };

    const model = textModel();
    const answer = await askOrNothing(model, promptFor(topic, keywords));
    const { sections, fromModel } = writeDescription(brief, getState().settings.locale.language, answer);
    return { ...details, output: { author: authorOf(model, fromModel, 2), keywords, ...sections } };
  };
}
