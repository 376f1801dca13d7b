import { shapeOf } from '@/domain/language/topicShape';
import { isUnspaced, termsOf } from '@/domain/language/words';
import { countWhere } from '@/utils/collections';
import { fold } from '@/utils/text';

import type { Candidate } from './candidates';
import type { Word } from './clauses';
import { hasStrayNumber, hasWrongNumber } from './numbers';
import { channelsOf, titleUsageOf, usageOf, type IndexedVideo, type Usage } from './usage';
import { roleOf } from './wordRoles';

interface Grade {
  isSupported: boolean;
  /** The use that the verdict rests on. */
  usage: Usage;
}

const SEVERAL_CHANNELS = 3;
const MOST_TOPICS_FROM_ONE_CHANNEL = 2;
const TERMS_OF_A_LONG_SEED = 3;
/** A long seed's subject is in the words that the results use nearly as much as its commonest. */
const SUBJECT_SHARE = 2 / 3;

/** In a script without spaces, what is added can be part of the seed's own word. */
export function addedWords({ words }: Candidate): Word[] {
  return words.flatMap((word) => {
    if (word.seedTerms.length === 0) return word.stems.length > 0 && word.role !== 'link' ? [word] : [];
    if (!isUnspaced(word.text)) return [];
    const text = word.seedTerms.reduce((rest, term) => rest.replace(term, ''), fold(word.text));
    return text.length > 1 ? [{ ...word, text }] : [];
  });
}

/** The terms that say what the seed is about: "python" of "python tutorial", and of "how to install python". */
function subjectOf(seed: string, videos: readonly IndexedVideo[]): readonly string[] {
  const [terms, shape] = [termsOf(seed), shapeOf(seed)];
  const verb = shape.kind === 'task' ? termsOf(shape.action)[0] : undefined;
  const topics = terms.filter((term) => term !== verb && roleOf(term) === 'topic');
  if (topics.length === 0) return terms;
  if (terms.length < TERMS_OF_A_LONG_SEED) return topics;
  const users = topics.map((term) => channelsOf(usageOf(term, videos)).length);
  return topics.filter((_, place) => (users[place] ?? 0) >= SUBJECT_SHARE * Math.max(...users));
}

/** The less of the seed a phrase holds, the more channels it needs. The grade is null for one not fit to show. */
export function createGrader(
  seed: string,
  videos: readonly IndexedVideo[],
  year: number,
): (candidate: Candidate) => Grade | null {
  const terms = termsOf(seed);
  const subject = subjectOf(seed, videos);
  /** The terms of each written word, as "node.js" has two. */
  const seedWords = seed.split(' ').map(termsOf);

  /** A phrase that shares one word with the seed can be about anything: "robot chicken sketch", "iphone 8". */
  function gradeNeighbour({ words, usage }: Candidate, added: readonly Word[]): Grade | null {
    const channels = channelsOf(usage).length;
    const place = words.findIndex(({ seedTerms }) => seedTerms.length > 0);
    const isBuried = words[place - 1]?.role === 'topic' && words[place + 1]?.role === 'topic';
    if (channels === 1 || isBuried || added.some(({ text }) => /\d|^[a-z]$/.test(text))) return null;
    const addsTopic = added.some(({ role }) => role !== 'format');
    return { isSupported: !addsTopic || channels >= SEVERAL_CHANNELS, usage };
  }

  function gradeOneChannel(candidate: Candidate, added: readonly Word[], isWholeSeed: boolean): Grade | null {
    const { phrase, words, usage, isTag, endsClause } = candidate;
    if (hasStrayNumber(phrase, added, year)) return null;
    const isBrief = countWhere(added, ({ role }) => role === 'topic') <= MOST_TOPICS_FROM_ONE_CHANNEL;
    if (isTag) return { isSupported: isWholeSeed && isBrief, usage };

    // One title's words around "in" or "and" are too often a piece of its sentence.
    const isLinked = words.some(
      ({ role, text }) => role === 'link' && !` for vs ${seed} `.includes(` ${text} `),
    );
    if (isLinked || !isBrief) return null;
    const wider = titleUsageOf(phrase, videos);
    if (wider.titles.size >= SEVERAL_CHANNELS) return { isSupported: true, usage: wider };
    return endsClause ? { isSupported: false, usage } : null;
  }

  return (candidate) => {
    const { phrase, words, usage } = candidate;
    const held = new Set(words.flatMap(({ seedTerms }) => seedTerms));
    if (!subject.some((term) => held.has(term)) || hasWrongNumber(candidate, seed, year)) return null;
    const added = addedWords(candidate);
    const wordsHeld = countWhere(
      seedWords,
      (parts) => parts.length > 0 && parts.every((term) => held.has(term)),
    );
    // "game" is a form of "gaming", but "squid game" is not about gaming.
    const isWholeSeed = terms.every(
      (term) => held.has(term) && (!term.endsWith('ing') || fold(phrase).includes(term)),
    );
    if ((wordsHeld === 0 && !isWholeSeed) || (words.length === 1 && added.length === 0)) return null;

    const keepsSubject =
      subject.every((term) => held.has(term)) &&
      added.some(({ role }) => role === 'format') &&
      added.every(({ role }) => role === 'format' || role === 'modifier');
    if (!isWholeSeed && wordsHeld === 1 && !keepsSubject) return gradeNeighbour(candidate, added);
    return channelsOf(usage).length > 1
      ? { isSupported: true, usage }
      : gradeOneChannel(candidate, added, isWholeSeed);
  };
}
