import { z } from 'zod';

import { searchInput } from '@/domain/input/inputs';
import { phraseKey } from '@/domain/input/phrase';
import { LANGUAGES, nameOf } from '@/domain/language/locales';
import type { Idea } from '@/domain/model/keywordRun';
import type { ResponseCache } from '@/services/responseCache';
import { ModelFailure, type TextModel } from '@/services/textModel/types';
import { isPresent, uniqueBy } from '@/utils/collections';

import { MOST_PHRASES } from './runRequest';

const Phrases = z.array(z.string());

/** Rejects when the model fails or has nothing usable to say. Only a usable answer is cached. */
export async function modelIdeas(
  { model, cache, signal }: { model: TextModel; cache: ResponseCache; signal: AbortSignal },
  seed: string,
  language: string,
): Promise<Idea[]> {
  const prompt =
    `List ${MOST_PHRASES} different phrases that people type into YouTube's search to find videos about ` +
    `${JSON.stringify(seed)}. Keep each to two to six words, in the language of that subject, ` +
    `or in ${nameOf(LANGUAGES, language)} if it is unclear.`;

  const phrases = await cache.get({ key: ['model', model.id, prompt], schema: Phrases }, async () => {
    const rule = searchInput(language);
    const cleaned = (await model.complete(prompt, signal)).map((item) => rule.safeParse(item).data);
    const [, ...usable] = uniqueBy([seed, ...cleaned.filter(isPresent)], phraseKey);
    if (usable.length === 0) throw new ModelFailure('unreadable');
    return usable;
  });
  return phrases.map((phrase) => ({ phrase, origin: 'model' }));
}
