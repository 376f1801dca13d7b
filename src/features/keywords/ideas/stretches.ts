import type { Word } from './clauses';

/** A run of neighbouring words that could be a search. */
export interface Stretch {
  phrase: string;
  words: readonly Word[];
  /** It has a natural break at each end, so no word around it was cut off. */
  standsAlone: boolean;
  endsClause: boolean;
}

const MOST_WORDS = 6;
const QUESTION = /^(?:how to|what (?:is|are)|what's|c[oó]mo|comment|как|як|cara|jak|cách) /;
const PAST_TENSE = /^[a-z]{2,}[^e]ed$/;
/** Modifiers that a phrase is whole without, unlike "full" or "real". */
const PRAISE = /^(?:best|top|new|latest|easy|complete)$/;
/** Small words that tie the word before them to what follows: "top of", "model y". */
const BINDS = /^(?:of|de|like|than|[b-z])$/;
/** Chatter that can follow a whole subject. The rest, such as "me", follows a verb. */
const FOLLOWS_SUBJECT = /^(?:is|are|was|has|will|i|you|we|that|ever|official|oficial|hd|es|est|ist)$/;

const isSmall = ({ role }: Word): boolean => role === 'link' || role === 'chatter';

/** Makes a search for the stretches of a clause that hold a word of the seed, and begin and end as a search does. */
export function createStretchFinder(seed: string): (clause: readonly Word[]) => Stretch[] {
  const isInSeed = (text: string): boolean => ` ${seed} `.includes(` ${text} `);
  const longest = Math.max(MOST_WORDS, seed.split(' ').length + 2);

  function readsWell(phrase: string, words: readonly Word[], first: Word, last: Word): boolean {
    const isInvitation = phrase.endsWith(' with me');
    if ((isSmall(last) || last.role === 'modifier') && !isInvitation && !phrase.endsWith(seed)) return false;
    const question = QUESTION.exec(phrase)?.[0] ?? '';
    const opensMidSentence = isSmall(first) || (first.seedTerms.length > 0 && PAST_TENSE.test(first.text));
    if (opensMidSentence && !question && !phrase.startsWith(seed)) return false;
    const body = words.slice(question.split(' ').length - 1, isInvitation ? -1 : undefined);
    return body.every(({ role, text }) => role !== 'chatter' || isInSeed(text));
  }

  function breaksBefore(first: Word, before: Word | undefined, words: readonly Word[]): boolean {
    if (!before) return true;
    if (isSmall(before) && isInSeed(`${before.text} ${first.text}`)) return false;
    if (isSmall(first)) return true;
    // "a zoo in minecraft" is the tail of a sentence.
    if (words.some(({ role, text }) => role === 'link' && !isInSeed(text))) return before.text === 'the';
    return isSmall(before) || before.role === 'number' || PRAISE.test(before.text);
  }

  function breaksAfter(last: Word, after: Word | undefined): boolean {
    if (!after) return true;
    if (!isSmall(after)) return /^20\d\d$/.test(after.text);
    if (isInSeed(`${last.text} ${after.text}`)) return false;
    return after.role === 'link' ? !BINDS.test(after.text) : FOLLOWS_SUBJECT.test(after.text);
  }

  return (clause) => {
    const stretches: Stretch[] = [];
    if (clause.every(({ seedTerms }) => seedTerms.length === 0)) return stretches;
    clause.forEach((first, start) => {
      let phrase = '';
      let holdsSeed = false;
      clause.slice(start, start + longest).forEach((last, offset) => {
        phrase += offset === 0 ? last.text : ` ${last.text}`;
        holdsSeed ||= last.seedTerms.length > 0;
        if (!holdsSeed) return;
        const end = start + offset + 1;
        const words = clause.slice(start, end);
        if (!readsWell(phrase, words, first, last)) return;
        const standsAlone = breaksAfter(last, clause[end]) && breaksBefore(first, clause[start - 1], words);
        stretches.push({ phrase, words, standsAlone, endsClause: end === clause.length });
      });
    });
    return stretches;
  };
}
