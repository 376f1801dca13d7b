import { seedInput } from '@/domain/input/inputs';
import { createNameCheck } from '@/domain/language/channelNames';
import { containsPhrase, isFunctionWord, isUnspaced, wordsOf } from '@/domain/language/words';
import type { Video } from '@/domain/model/video';
import { isPresent, uniqueBy } from '@/utils/collections';
import { hasLetter } from '@/utils/text';

import { signatureOf } from './signature';

const SEEDS_OFFERED = 4;
const MOST_WORDS = 6;
const CLAUSE_BREAK = /[^\p{L}\p{M}\p{N}\s'’.+&-]|\s-+\s|\.(?!\w)/u;

const isSeveralWords = (seed: string): boolean => seed.includes(' ') || isUnspaced(seed);

/** What a channel's latest videos are about: a tag that the title repeats, or else a short clause of the title. */
export function seedsFromUploads(uploads: readonly Video[], language: string): string[] {
  const rule = seedInput(language);
  const namesChannel = createNameCheck('', uploads);
  const usable = (texts: string[]): string[] =>
    texts
      .flatMap((text) => rule.safeParse(text).data ?? [])
      .filter((seed) => {
        const words = wordsOf(seed);
        const isWhole = words.length <= MOST_WORDS && !isFunctionWord(words.at(-1) ?? '') && hasLetter(seed);
        return isWhole && !namesChannel(seed, 1);
      });

  const tagged = uploads.map(({ title, tags }) => {
    const repeated = tags.filter((tag) => containsPhrase(title, tag));
    return usable(repeated).sort((a, b) => b.length - a.length)[0];
  });
  const untagged = uploads.filter((_video, index) => !tagged[index]);
  const titled = untagged.map(({ title }) => usable(title.split(CLAUSE_BREAK)).find(isSeveralWords));
  // One word alone is seldom narrow enough to rank for.
  return uniqueBy([...tagged, ...titled].filter(isPresent), signatureOf)
    .sort((a, b) => Number(isSeveralWords(b)) - Number(isSeveralWords(a)))
    .slice(0, SEEDS_OFFERED);
}
