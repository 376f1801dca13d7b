import { MAX_SEED_LENGTH } from '@/domain/input/inputs';
import { createNameCheck } from '@/domain/language/channelNames';
import { wordsOf } from '@/domain/language/words';
import { countWhere, isPresent } from '@/utils/collections';
import { characterCount } from '@/utils/text';

import { gatherCandidates, type Candidate } from './candidates';
import { addedWords, createGrader } from './grading';
import type { GradedIdea, Mining } from './types';
import { channelsOf, supportOf, type IndexedVideo } from './usage';

/** `writers` counts the channels that have its words side by side. */
type Graded = Candidate & Omit<GradedIdea, 'idea'> & { writers: number };

/** More than a run can show. Only these go through the costlier checks. */
const MOST_CHECKED = 100;

function byStrength(one: Graded, other: Graded): number {
  return (
    Number(other.isSupported) - Number(one.isSupported) ||
    other.writers - one.writers ||
    Number(other.isTag) - Number(one.isTag)
  );
}

/** No more channels use it than use a longer phrase around it. */
function isFragment({ phrase, writers, isTag }: Graded, all: readonly Graded[]): boolean {
  if (isTag || writers === 1) return false;
  return all.some(
    (other) => other.writers >= writers && other.phrase !== phrase && other.phrase.includes(phrase),
  );
}

/** How many videos have the rarest word that it adds. Among equals, the phrase with commoner words is better. */
function rarestUseOf(candidate: Candidate, videos: readonly IndexedVideo[]): number {
  const added = addedWords(candidate).flatMap(({ text }) => wordsOf(text));
  const users = added.map((word) =>
    countWhere(videos, ({ titles, tags }) => titles.words.includes(word) || tags.words.includes(word)),
  );
  return Math.min(videos.length, ...users);
}

/** Phrases about the seed from videos' titles and tags, the strongest first. */
export async function mineIdeas(seed: string, { videos, year, pacer }: Mining): Promise<GradedIdea[]> {
  const sources = videos.map(({ video }) => video);
  const candidates = await gatherCandidates(seed, sources, pacer);
  const gradeOf = createGrader(seed, videos, year);
  const graded = await pacer.map(candidates, (candidate): Graded | null => {
    const grade = gradeOf(candidate);
    return (
      grade && {
        ...candidate,
        ...grade,
        channelIds: channelsOf(grade.usage),
        writers: channelsOf(candidate.usage).length,
      }
    );
  });
  const strongest = graded.filter(isPresent).sort(byStrength).slice(0, MOST_CHECKED);

  const namesChannel = createNameCheck(seed, sources);
  const checked = await pacer.map(strongest, (found) => {
    if (characterCount(found.phrase) > MAX_SEED_LENGTH) return null;
    if (isFragment(found, strongest) || namesChannel(found.phrase, found.writers)) return null;
    return { ...found, rarestUse: rarestUseOf(found, videos) };
  });
  return checked
    .filter(isPresent)
    .sort((a, b) => byStrength(a, b) || b.rarestUse - a.rarestUse || a.words.length - b.words.length)
    .map(({ phrase, usage, isSupported, channelIds }) => ({
      idea: { phrase, origin: 'videos', support: supportOf(usage) },
      isSupported,
      channelIds,
    }));
}
