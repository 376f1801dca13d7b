import { indexText, shareFound, termsOf, wordsOf } from '@/domain/language/words';

import type { ListedPhrase } from './useListedPhrases';

export interface PhraseFilter {
  words: string;
  goodOnly: boolean;
}

export const NO_FILTER: PhraseFilter = { words: '', goodOnly: false };

/** Each word may be part of one in the phrase, as while it is being typed, or another form of it. */
export function passes({ words, goodOnly }: PhraseFilter, { row, scores }: ListedPhrase): boolean {
  const isHeld = (word: string): boolean =>
    wordsOf(row.phrase).some((other) => other.includes(word)) ||
    shareFound(termsOf(word), indexText(row.phrase)) === 1;
  return (!goodOnly || scores?.grade === 'Good') && wordsOf(words).every(isHeld);
}
