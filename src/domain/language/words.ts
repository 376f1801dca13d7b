import { countWhere, listOf } from '@/utils/collections';
import { sum } from '@/utils/numbers';
import { fold } from '@/utils/text';

import { areFormsOfOneWord, createFormSieve } from './inflection';

/** Scripts that put no spaces between words, and Korean, which glues particles on. */
const UNSPACED = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
/** Those of them in which a character is a letter, not a syllable or a word. */
const UNSPACED_ALPHABET = /[\u0E00-\u17FF]/;
const WORD = /[\p{L}\p{M}\p{N}]+(?:\.\d+)*[+#]{0,2}/gu;

const FUNCTION_WORDS = new Set(
  listOf(`a, an, the, and, or, but, of, in, on, at, to, for, from, with, by, as, is, are, was, be, do, does, can, i, my,
    me, you, your, it, its, this, that, we, our, how, what, why, when, which, vs, most, more, into, about, so, if, de, del, la, el,
    los, las, en, y, para, con, por, un, una, que, da, e, o, em, com, le, les, des, du, et, pour, der, das, und, mit,
    fur, im, ve, ile, icin, bir, yang, untuk, dengan, het, een, voor, и, в, на, с, по, для, из, от, к, о, у, за, как,
    что, і, з, як, та, και, το, για, με, في, من, علي, الي, عن, مع, و, از, به, در, با, של, את, עם, על, का, की, के, में,
    से, को, और, है, पर`),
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

/** Like `wordsOf`, with "10min" and "2 hrs" spelled out. */
function fullWordsOf(text: string): string[] {
  return wordsOf(text.replace(/(\d)[ -]?mins?\b/gi, '$1 minute').replace(/(\d)[ -]?hrs?\b/gi, '$1 hour'));
}

/** The words that carry meaning, each once. */
export function termsOf(text: string): string[] {
  const words = fullWordsOf(text);
  const endsInLetter = (word: string, place: number): boolean =>
    word.length === 1 && place === words.length - 1;
  const meaningful = words.filter(
    (word, place) => !FUNCTION_WORDS.has(word) || ALSO_SUBJECTS.has(word) || endsInLetter(word, place),
  );
  return [...new Set(meaningful.length > 0 ? meaningful : words)];
}

/** A text prepared once for many look-ups. */
export interface TextIndex {
  written: string;
  words: readonly string[];
  /** The words with nothing between them. */
  unbroken: string;
}

/** "iphone17" and "minecraft実況" each hold two words. */
const GLUED = /[a-z][^a-z+#]|[^a-z][a-z]|\d\D|\D\d/;

export function indexText(written: string): TextIndex {
  const words = fullWordsOf(written);
  const parts = words.filter((word) => GLUED.test(word)).flatMap((word) => word.match(/[a-z]+|\d+/g) ?? []);
  return { written, words: words.concat(parts), unbroken: words.join('') };
}

function holdsForm(term: string, { words, written }: TextIndex): boolean {
  const alike = new Set(words.filter(createFormSieve(term)));
  return [...alike].some((word) => areFormsOfOneWord(term, word, written));
}

/** "nodejs" is in "Node.js", and "skincare" in "skin care". */
function holdsInTwoParts(term: string, { words, unbroken }: TextIndex): boolean {
  return unbroken.includes(term) && words.some((word, place) => word + words[place + 1] === term);
}

function presence(term: string, text: TextIndex): number {
  if (!isUnspaced(term))
    return Number(text.words.includes(term) || holdsInTwoParts(term, text) || holdsForm(term, text));
  if (text.unbroken.includes(term)) return 1;
  // With no word breaks to go by, short runs of characters stand in for words.
  const size = UNSPACED_ALPHABET.test(term) ? 4 : 2;
  const runs = Array.from({ length: term.length - size + 1 }, (_, start) => term.slice(start, start + size));
  return countWhere(runs, (run) => text.unbroken.includes(run)) / Math.max(1, runs.length);
}

/** The share of the terms that the text holds in any of their forms, from 0 to 1. */
export function shareFound(terms: readonly string[], text: TextIndex): number {
  const isJoinedToNext = (place: number): boolean =>
    place >= 0 && place + 1 < terms.length && text.words.includes(`${terms[place]}${terms[place + 1]}`);
  const found = terms.map((term, place) =>
    isJoinedToNext(place - 1) || isJoinedToNext(place) ? 1 : presence(term, text),
  );
  return sum(found) / Math.max(1, terms.length);
}

/** Whether the text holds the phrase as whole words, in order: "ai" is not in "plain". */
export function containsPhrase(text: string, phrase: string): boolean {
  const [whole, part] = [wordsOf(text).join(' '), wordsOf(phrase).join(' ')];
  return part !== '' && (isUnspaced(part) ? whole.includes(part) : ` ${whole} `.includes(` ${part} `));
}
