import { stemmer } from 'stemmer';

import { countWhere, listOf } from '@/utils/collections';
import { fold } from '@/utils/text';

/** Scripts that put no spaces between words, and Korean, which glues particles on. */
const UNSPACED = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
const WORD = /[\p{L}\p{M}\p{N}]+(?:\.\d+)*[+#]{0,2}/gu;

const FUNCTION_WORDS = new Set(
  listOf(`a, an, the, and, or, but, of, in, on, at, to, for, from, with, by, as, is, are, was, be, do, does, can, i, my,
    me, you, your, it, its, this, that, we, our, how, what, why, when, which, vs, most, more, into, about, so, if, de, del, la, el,
    los, las, en, y, para, con, por, un, una, que, da, e, o, em, com, le, les, des, du, et, pour, der, das, und, mit,
    fur, im`),
);

/** In another language these link words, but they can be the subject: "vitamin e", "acrylic pour", "comic con". */
const ALSO_SUBJECTS = new Set(listOf('e, o, y, con, fur, mit, pour'));

export function isUnspaced(text: string): boolean {
  return UNSPACED.test(text);
}

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(fold(word));
}

export function wordsOf(text: string): string[] {
  return fold(text).replace(/'/g, '').match(WORD) ?? [];
}

/** The words that carry meaning, stemmed so that "workouts" meets "workout". */
export function termsOf(text: string): string[] {
  const words = wordsOf(text);
  const endsInLetter = (word: string, place: number): boolean =>
    word.length === 1 && place === words.length - 1;
  const meaningful = words.filter(
    (word, place) => !FUNCTION_WORDS.has(word) || ALSO_SUBJECTS.has(word) || endsInLetter(word, place),
  );
  return [...new Set((meaningful.length > 0 ? meaningful : words).map(stemmer))];
}

/** A text prepared once for many look-ups. */
export interface TextIndex {
  stems: ReadonlySet<string>;
  unbroken: string;
}

export function indexText(text: string): TextIndex {
  const words = [...new Set(wordsOf(text))];
  // "iphone17" and "minecraft実況" each hold two words.
  const parts = words.flatMap((word) => word.match(/[a-z]+|\d+/g) ?? []);
  return { stems: new Set([...new Set([...words, ...parts])].map(stemmer)), unbroken: words.join(' ') };
}

function presence(term: string, text: TextIndex): number {
  if (!isUnspaced(term)) return Number(text.stems.has(term));
  if (text.unbroken.includes(term)) return 1;
  // With no word breaks to go by, neighbouring pairs of characters stand in for words.
  const pairs = Array.from({ length: term.length - 1 }, (_, start) => term.slice(start, start + 2));
  return countWhere(pairs, (pair) => text.unbroken.includes(pair)) / Math.max(1, pairs.length);
}

/** The share of the terms that the text holds, from 0 to 1. */
export function shareFound(terms: readonly string[], text: TextIndex): number {
  return terms.reduce((found, term) => found + presence(term, text), 0) / Math.max(1, terms.length);
}

/** Whether the text holds the phrase as whole words, in order: "ai" is not in "plain". */
export function containsPhrase(text: string, phrase: string): boolean {
  const [whole, part] = [wordsOf(text).join(' '), wordsOf(phrase).join(' ')];
  return part !== '' && (isUnspaced(part) ? whole.includes(part) : ` ${whole} `.includes(` ${part} `));
}
