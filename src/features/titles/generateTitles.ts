import type { EntryOf, Tone } from '@/domain/model/history';
import { askOrNothing, authorOf } from '@/services/textModel/withTemplates';
import type { AppThunk } from '@/store/services';
import type { Draft } from '@/store/newEntry';

import { rateTitle } from './rating';
import { TITLE_COUNT, writeTitles } from './writeTitles';

export function generateTitles({
  topic,
  tone,
}: {
  topic: string;
  tone: Tone;
}): AppThunk<Promise<Draft<EntryOf<'titles'>>>> {
  return async (_dispatch, getState, { textModel }) => {
    const model = textModel();
    const prompt =
      `Write ${TITLE_COUNT} different YouTube titles in the style "${tone}" for a video about ${JSON.stringify(topic)}, ` +
      'in the language of that subject. Keep each to 40 to 70 characters, with the subject near the start and no year.';
    const { language } = getState().settings.locale;
    const { titles, fromModel } = writeTitles({ topic, tone, language }, await askOrNothing(model, prompt));
    const output = {
      author: authorOf(model, fromModel, titles.length),
      tone,
      titles: titles.map((text) => ({ text, ...rateTitle(text, topic) })),
    };
    return { tool: 'titles', input: topic, title: topic, sample: false, output };
  };
}
