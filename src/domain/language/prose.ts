import { capitalize, characterCount, lowerCase } from '@/utils/text';

import { isFunctionWord, isUnspaced } from './words';

const SMALL_WORD = /^(?:a|an|the|and|or|but|of|in|on|at|to|for|from|with|by|as|vs)$/;
const APPLE_NAME = /^i(phone|pad|mac|pod)s?$/;

/** "RTX" and "EC2": no vowel, or a digit. */
const CODE_NAME = /^[B-DF-HJ-NP-TV-XZ]+$|\d/;

/** A few short words in capitals, such as "GTA VI", are more likely names than Caps Lock. */
function isShouted(text: string): boolean {
  const isOrdinary = (word: string): boolean =>
    !CODE_NAME.test(word) && (word.length > 3 || SMALL_WORD.test(word.toLowerCase()));
  return text.length > 5 && text === text.toUpperCase() && text.split(' ').some(isOrdinary);
}

/** Undoes Caps Lock, and spells the few names that ordinary capitals would get wrong. Other capitals are the creator's. */
export function inPlainCase(text: string): string {
  const isAllCapitals = isShouted(text);
  return text
    .split(' ')
    .map((word) => (isAllCapitals && !CODE_NAME.test(word) ? lowerCase(word) : word))
    .map((word) => word.replace(APPLE_NAME, (name) => `i${capitalize(name.slice(1))}`).replace(/^i$/, 'I'))
    .join(' ');
}

/** Leaves alone a word that already has a capital, such as "iPhone". */
function withCapital(word: string): string {
  return word === word.toLowerCase() ? capitalize(word) : word;
}

export function inTitleCase(text: string): string {
  return inPlainCase(text)
    .split(' ')
    .map((word, index) =>
      index > 0 && SMALL_WORD.test(word.toLowerCase()) ? word.toLowerCase() : withCapital(word),
    )
    .join(' ');
}

/** Cuts between words, and never after a word such as "for". Empty when not even the first word fits. */
export function shortened(text: string, longest: number): string {
  if (characterCount(text) <= longest) return text;
  const words = [...text]
    .slice(0, longest + 1)
    .join('')
    .split(' ');
  const broken = words.pop() ?? '';
  // Text without spaces has no word breaks to keep, but a letter keeps its marks.
  if (words.length === 0) return isUnspaced(broken) ? broken.replace(/\P{M}\p{M}*$/u, '') : '';
  while (words.length > 1 && isFunctionWord(words.at(-1) ?? '')) words.pop();
  const kept = words.join(' ').replace(/\s*[([][^)\]]*$/, '');
  return kept.replace(/[\s,:;|–—-]+$/, '');
}
