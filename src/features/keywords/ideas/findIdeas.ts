import { termsOf } from '@/domain/language/words';
import type { Idea } from '@/domain/model/keywordRun';
import type { Video } from '@/domain/model/video';
import { uniqueBy } from '@/utils/collections';
import { Pacer } from '@/utils/pacer';

import { gradeVariations } from './gradeVariations';
import { mineIdeas } from './mineIdeas';
import { createGist } from './signature';
import type { GradedIdea, Mining } from './types';
import { indexVideo } from './usage';

const MOST_SUPPORTED = 60;
const MOST_OTHERS = 30;
/** Leaves room among the others for variations. */
const MOST_WEAK_PHRASES = 18;
/** Of the phrases that only it uses, so that one long tag list cannot spend a day's searches. */
const MOST_FROM_ONE_CHANNEL = 4;
const TERMS_TO_SHORTEN = 4;

export interface FoundIdeas {
  /** What the seed's results bear out, the best supported first. */
  supported: Idea[];
  /** Weaker ideas, none a near-duplicate of a supported one. */
  others: Idea[];
  /** Every prefix and suffix variation, best first. */
  variations: Idea[];
}

const ideasOf = (graded: readonly GradedIdea[]): Idea[] => graded.map(({ idea }) => idea);

/** Variations on what channels call a long seed, as "cold brew" for "homemade cold brew concentrate". */
async function varyShortForm(
  seed: string,
  language: string,
  found: readonly GradedIdea[],
  mining: Mining,
): Promise<GradedIdea[]> {
  const seedLength = termsOf(seed).length;
  if (seedLength < TERMS_TO_SHORTEN) return [];
  const supported = found.filter(({ isSupported }) => isSupported).map(({ idea }) => idea.phrase);
  const shortForm = supported.find((phrase) => seed.includes(phrase) && termsOf(phrase).length < seedLength);
  if (!shortForm) return [];
  const variations = await gradeVariations(shortForm, language, mining);
  return variations.filter(({ idea }) => !supported.includes(idea.phrase.replace(shortForm, () => seed)));
}

/** Of near-duplicates, a supported one is kept before a weak one, and then the earliest. */
async function withoutRepeats(
  seed: string,
  all: readonly GradedIdea[],
  { pacer }: Mining,
): Promise<GradedIdea[]> {
  const gistOf = createGist(seed);
  const lettersOf = (phrase: string): string => phrase.replace(/[ '-]/g, '');
  const ordered = [...all].sort((a, b) => Number(b.isSupported) - Number(a.isSupported));
  const keyed = await pacer.map(ordered, (graded) => ({
    ...graded,
    gist: gistOf(graded.idea.phrase),
    letters: lettersOf(graded.idea.phrase),
  }));
  const [seedGist, seedLetters] = [gistOf(seed), lettersOf(seed)];
  const fresh = keyed.filter(({ gist, letters }) => gist !== seedGist && letters !== seedLetters);
  return uniqueBy(
    uniqueBy(fresh, ({ gist }) => gist),
    ({ letters }) => letters,
  );
}

/** Weakens what a channel has beyond its share of the phrases that no other uses. */
function rationed(all: readonly GradedIdea[]): GradedIdea[] {
  const taken = new Map<string | undefined, number>();
  return all.map((graded) => {
    if (graded.channelIds.length > 1 || !graded.isSupported) return graded;
    const count = (taken.get(graded.channelIds[0]) ?? 0) + 1;
    taken.set(graded.channelIds[0], count);
    return { ...graded, isSupported: count <= MOST_FROM_ONE_CHANNEL };
  });
}

/** Ideas for a seed, judged by the videos that a search for it found. It makes no request. */
export async function findIdeas(
  seed: string,
  language: string,
  videos: readonly Video[],
  now: number,
): Promise<FoundIdeas> {
  const pacer = new Pacer();
  const mining = { videos: await pacer.map(videos, indexVideo), year: new Date(now).getFullYear(), pacer };
  const mined = await mineIdeas(seed, mining);
  const variations = await gradeVariations(seed, language, mining);
  const shortVariations = await varyShortForm(seed, language, [...mined, ...variations], mining);

  // What two channels wrote comes before a variation of ours, and that before one channel's wording.
  const shared = mined.filter(({ channelIds }) => channelIds.length > 1);
  const lone = mined.filter(({ channelIds }) => channelIds.length === 1);
  const all = rationed(
    await withoutRepeats(seed, [...shared, ...shortVariations, ...variations, ...lone], mining),
  );
  const supported = all
    .filter(({ isSupported }) => isSupported)
    .sort((a, b) => b.channelIds.length - a.channelIds.length);
  const weak = ideasOf(all.filter(({ isSupported }) => !isSupported));

  return {
    supported: ideasOf(supported).slice(0, MOST_SUPPORTED),
    others: [
      ...weak.filter(({ origin }) => origin === 'videos').slice(0, MOST_WEAK_PHRASES),
      ...weak.filter(({ origin }) => origin === 'variation'),
    ].slice(0, MOST_OTHERS),
    variations: ideasOf(variations),
  };
}
