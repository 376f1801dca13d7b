import type { Video } from '@/domain/model/video';
import { isFunctionWord, isUnspaced, wordsOf } from '@/domain/language/words';

const SHORTEST_NAME = 3;

/** Whether some run of neighbouring words spells the name, so that "mr beast" meets "MrBeast". */
function spells(words: readonly string[], name: string): boolean {
  if (isUnspaced(name)) return words.join('').includes(name);
  return words.some((_, start) => {
    let run = '';
    for (const word of words.slice(start)) if ((run += word).length >= name.length) break;
    return run === name;
  });
}

/** A test for phrases that name one of these videos' channels. A name that is part of the seed does not count. */
export function createNameCheck(
  seed: string,
  videos: readonly Video[],
): (phrase: string, users: number) => boolean {
  const seedWords = wordsOf(seed);
  const titles = [...new Set(videos.map(({ channelTitle }) => channelTitle))].map(wordsOf);
  const isName = (name: string): boolean =>
    name.length >= SHORTEST_NAME && !isFunctionWord(name) && !spells(seedWords, name);
  const wholeNames = titles.map((words) => words.join('')).filter(isName);
  const nameParts = new Set(titles.flat().filter(isName));

  return (phrase, users) => {
    const words = wordsOf(phrase);
    const unbroken = words.join('');
    // Part of a name, such as "gaming", is an ordinary word once several channels use it.
    return (
      wholeNames.some((name) => unbroken.includes(name) && spells(words, name)) ||
      (users === 1 && words.some((word) => nameParts.has(word)))
    );
  };
}
