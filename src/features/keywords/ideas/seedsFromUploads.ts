import { seedInput } from '@/domain/input/inputs';
import { containsPhrase, isFunctionWord, isUnspaced, wordsOf } from '@/domain/language/words';
import type { Video } from '@/domain/model/video';
import { isPresent, uniqueBy } from '@/utils/collections';

import { signatureOf } from './signature';

const SEEDS_OFFERED = 4;
const MOST_WORDS = 6;
const CLAUSE_BREAK = /[^\p{L}\p{M}\p{N}\s'’.+&-]|\s-+\s|\.(?!\w)/u;

/** What a channel's latest videos are about: a tag that the title repeats, or else a short clause of the title. */
export function seedsFromUploads(uploads: readonly Video[], language: string): string[] {
  const rule = seedInput(language);
  const usable = (texts: string[], { channelTitle }: Video): string[] =>
    texts
      .flatMap((text) => rule.safeParse(text).data ?? [])
      .filter((seed) => {
        const words = wordsOf(seed);
        const isWhole =
          words.length <= MOST_WORDS && !isFunctionWord(words.at(-1) ?? '') && /\p{L}/u.test(seed);
        return isWhole && !containsPhrase(seed, channelTitle);
      });

  const tagged = uploads.map((video) => {
    const repeated = video.tags.filter((tag) => containsPhrase(video.title, tag));
    return usable(repeated, video).sort((a, b) => b.length - a.length)[0];
  });
  const untagged = uploads.filter((_video, index) => !tagged[index]);
  const titled = untagged.map((video) =>
    usable(video.title.split(CLAUSE_BREAK), video).find((seed) => seed.includes(' ') || isUnspaced(seed)),
  );
  return uniqueBy([...tagged, ...titled].filter(isPresent), signatureOf).slice(0, SEEDS_OFFERED);
}
