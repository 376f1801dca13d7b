import { nicheVariationsOf, variationsOf } from '@/domain/language/variations';
import { shareFound, termsOf } from '@/domain/language/words';

import type { GradedIdea, Mining } from './types';
import { channelsOf, PLACES, supportOf, titleUsageOf, usageOf, type Usage } from './usage';

const CHANNELS_NEEDED = 2;

function graded(phrase: string, usage: Usage): GradedIdea {
  const channelIds = channelsOf(usage);
  const isSupported = channelIds.length >= CHANNELS_NEEDED;
  return {
    idea: { phrase, origin: 'variation', ...(isSupported && { support: supportOf(usage) }) },
    isSupported,
    channelIds,
  };
}

/** A variation is supported when the videos on its subject use the words that it adds. The most used come first. */
export async function gradeVariations(
  subject: string,
  language: string,
  { videos, year, pacer }: Mining,
): Promise<GradedIdea[]> {
  const terms = termsOf(subject);
  const mentions = await pacer.map(videos, (video) =>
    PLACES.some((place) => shareFound(terms, video[place]) > 0),
  );
  const onSubject = videos.filter((_, index) => mentions[index]);
  const ownWords = subject.replace(/\?$/, '').split(' ');
  const addedBy = (phrase: string): string =>
    phrase
      .split(' ')
      .filter((word) => !ownWords.includes(word))
      .join(' ');

  const common = await pacer.map(variationsOf(subject, language), (phrase) =>
    graded(phrase, usageOf(addedBy(phrase), onSubject)),
  );
  // Tags name every kind of video in hope, so only titles can show that a niche one fits.
  const niche = await pacer.map(nicheVariationsOf(subject, year), (phrase) =>
    graded(phrase, titleUsageOf(addedBy(phrase), onSubject)),
  );
  return [...common, ...niche.filter(({ isSupported }) => isSupported)].sort(
    (a, b) => b.channelIds.length - a.channelIds.length,
  );
}
