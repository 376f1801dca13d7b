import { z } from 'zod';

import { searchInput } from '@/domain/input/inputs';
import type { Idea } from '@/domain/model/keywordRun';
import { LANGUAGES, nameOf } from '@/domain/language/locales';
import { phraseKey } from '@/domain/input/phrase';
import { variationsOf } from '@/domain/language/variations';
import type { Video } from '@/domain/model/video';
import type { ResponseCache } from '@/services/responseCache';
import { ModelFailure, type TextModel } from '@/services/textModel/types';
import { isPresent, uniqueBy } from '@/utils/collections';

import { minePhrases } from './minePhrases';
import { signatureOf } from './signature';

const MAX_EXPANSIONS = 30;

const Phrases = z.array(z.string());

const from = (origin: Idea['origin'], phrases: readonly string[]): Idea[] =>
  phrases.map((phrase) => ({ phrase, origin }));

/** The ideas that differ from each other, and from the phrases already taken, in each of these ways. */
function distinct(
  ideas: readonly Idea[],
  taken: readonly string[],
  ...keys: ((phrase: string) => string)[]
): Idea[] {
  return keys.reduce(
    (left, keyOf) => {
      const used = new Set(taken.map(keyOf));
      return uniqueBy(left, ({ phrase }) => keyOf(phrase)).filter(({ phrase }) => !used.has(keyOf(phrase)));
    },
    [...ideas],
  );
}

export function variationIdeas(seed: string, language: string): Idea[] {
  return distinct(from('variation', variationsOf(seed, language)), [seed], phraseKey);
}

/** Phrases from videos' tags and titles, then variations, leaving out what is already taken. */
export function videoIdeas(
  seed: string,
  language: string,
  videos: readonly Video[],
  taken: readonly string[] = [seed],
): Idea[] {
  const mined = from('videos', minePhrases(seed, videos, new Date().getFullYear()));
  return distinct([...mined, ...variationIdeas(seed, language)], taken, signatureOf, phraseKey).slice(
    0,
    MAX_EXPANSIONS,
  );
}

/** Rejects when the model fails or has nothing usable to say. Only a usable answer is cached. */
export async function modelIdeas(
  { model, cache, signal }: { model: TextModel; cache: ResponseCache; signal: AbortSignal },
  seed: string,
  language: string,
): Promise<Idea[]> {
  const prompt =
    `List ${MAX_EXPANSIONS} different phrases that people type into YouTube's search to find videos about ` +
    `${JSON.stringify(seed)}. Keep each to two to six words, in the language of that subject, ` +
    `or in ${nameOf(LANGUAGES, language)} if it is unclear.`;

  const phrases = await cache.get({ key: ['model', model.id, prompt], schema: Phrases }, async () => {
    const answer = await model.complete(prompt, signal);
    const cleaned = answer.map((item) => searchInput(language).safeParse(item).data).filter(isPresent);
    const usable = distinct(from('model', cleaned), [seed], phraseKey);
    if (usable.length === 0) throw new ModelFailure('unreadable');
    return usable.map(({ phrase }) => phrase);
  });
  return from('model', phrases);
}
