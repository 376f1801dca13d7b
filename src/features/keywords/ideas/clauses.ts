import { coreOf, stemOf } from '@/domain/language/inflection';
import {
  indexText,
  isFunctionWord,
  shareFound,
  termsOf,
  wordsOf,
  type TextIndex,
} from '@/domain/language/words';
import { fold, lowerCase, tidy } from '@/utils/text';

import { roleOf, type Role } from './wordRoles';

export interface Word {
  text: string;
  role: Role;
  /** None for "the", and two for "self-driving". */
  stems: string[];
  /** The seed's terms that it holds. */
  seedTerms: string[];
}

/** A word with the marks that belong to it, as in ".net", "r&b", "c++" and "1,000", or else one other character. */
const PIECE =
  /(?:(?<![^ ([])\.(?=[a-z])|[#@$])?(?!['.&,/-])(?:(?:['.&-]|(?<=\d)[,/](?=\d))?[\p{L}\p{N}][\p{M}\u200C]*)+(?:\+\+?|#(?![^ ,)]))?|\S/gu;
const MATCH_SCORE = /\b\d+ [-–x×] \d+\b/g;
const IS_WORD = /^[.$]?[\p{L}\p{N}]/u;

function holds(word: TextIndex, term: string): boolean {
  if (shareFound([term], word) < 1) return false;
  // A Latin word that is shorter, and no singular, is more often another language's: "music" for "música".
  const isShorter = word.unbroken.length < term.length && /^[a-z]/.test(term);
  return !isShorter || stemOf(word.unbroken) === stemOf(term);
}

/**
 * Makes a reader that cuts text at punctuation, emoji and hashtags. It works each different word out once, and skips
 * text that cannot hold a word of the seed.
 */
export function createClauseReader(seed: string): (text: string) => Word[][] {
  const terms = termsOf(seed);
  const seedSpellings = new Map((seed.match(PIECE) ?? []).map((piece) => [wordsOf(piece).join(''), piece]));
  const cores = terms.map(coreOf);
  const mayHoldSeed = (folded: string): boolean => cores.some((core) => folded.includes(core));
  const known = new Map<string, Word | null>();

  function toWord(piece: string): Word | null {
    if (piece === '&') return { text: piece, role: 'link', stems: [], seedTerms: [] };
    if (!IS_WORD.test(piece)) return null;
    const written = indexText(piece);
    const spelling = seedSpellings.get(written.unbroken);
    // "nodejs" is the seed "node.js", but "net" is not ".net".
    const isLookalike = !!spelling?.startsWith('.') && !piece.startsWith('.');
    const text = isLookalike ? piece : (spelling ?? piece);
    const index = text === piece ? written : indexText(text);
    const seedTerms =
      isLookalike || !mayHoldSeed(index.unbroken) ? [] : terms.filter((term) => holds(index, term));
    const stems = index.words.filter((word) => seedTerms.includes(word) || !isFunctionWord(word)).map(stemOf);
    return { text, role: roleOf(text), stems, seedTerms };
  }

  return (text) => {
    if (!mayHoldSeed(fold(text))) return [];
    const clauses: Word[][] = [[]];
    const plain = lowerCase(tidy(text))
      .replace(/\bvs\./g, 'vs')
      .replace(MATCH_SCORE, '|');
    for (const piece of plain.match(PIECE) ?? []) {
      if (!known.has(piece)) known.set(piece, toWord(piece));
      const word = known.get(piece);
      if (word) clauses.at(-1)?.push(word);
      else clauses.push([]);
    }
    return clauses.filter((words) => words.length > 0);
  };
}
