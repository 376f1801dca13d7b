import { coreOf } from '@/domain/language/inflection';
import { indexText, shareFound, termsOf, wordsOf, type TextIndex } from '@/domain/language/words';
import type { Idea } from '@/domain/model/keywordRun';
import type { Video } from '@/domain/model/video';

export const PLACES = ['titles', 'tags'] as const;
export type Place = (typeof PLACES)[number];

/** The ids of the channels that use some words, by where they use them. */
export type Usage = Record<Place, Set<string>>;

export type IndexedVideo = Record<Place, TextIndex> & { video: Video };

export function noUsage(): Usage {
  return { titles: new Set(), tags: new Set() };
}

export function channelsOf({ titles, tags }: Usage): string[] {
  return [...new Set([...titles, ...tags])];
}

/** A place is named alone only when every one of the channels uses it. */
export function supportOf(usage: Usage): Idea['support'] {
  const channels = channelsOf(usage).length;
  if (channels === 0) return undefined;
  return { channels, usedIn: PLACES.find((place) => usage[place].size === channels) ?? 'both' };
}

export function indexVideo(video: Video): IndexedVideo {
  return { video, titles: indexText(video.title), tags: indexText(video.tags.join(' ')) };
}

/** Who uses these words side by side. Small words at either end, as in "on a budget", need not be there. */
export function usageOf(words: string, videos: readonly IndexedVideo[]): Usage {
  const [all, terms] = [wordsOf(words), termsOf(words)];
  const isTerm = all.map((word) => terms.includes(word));
  // The last letter is left off, as another form of the word may lack it.
  const letters = all
    .slice(isTerm.indexOf(true), isTerm.lastIndexOf(true) + 1)
    .join('')
    .slice(0, -1);
  const usage = noUsage();
  for (const place of PLACES)
    for (const { video, [place]: text } of videos)
      if (text.unbroken.includes(letters) && shareFound(terms, text) === 1) usage[place].add(video.channelId);
  return usage;
}

/** Who has all of these words in one title, in any order. */
export function titleUsageOf(words: string, videos: readonly IndexedVideo[]): Usage {
  const users = termsOf(words).reduce((left, term) => {
    const core = coreOf(term);
    return left.filter(({ titles }) => titles.unbroken.includes(core) && shareFound([term], titles) === 1);
  }, videos);
  return { ...noUsage(), titles: new Set(users.map(({ video }) => video.channelId)) };
}
