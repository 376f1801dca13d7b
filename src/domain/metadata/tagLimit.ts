import { sum } from '@/utils/numbers';
import { characterCount, tidy } from '@/utils/text';

export const TAG_LIMIT = 500;

const NEEDS_CLEANING = /[<>,，、،"“”„«»]|^'.*'$/;
const THOUSANDS_COMMA = /(?<=(?:^|\D)\d{1,3}),(?=\d{3}(?![\da-z]))/gi;
const WRAPPED = /^(["'])(.*)\1$/;
/** One after a digit marks inches, and one inside a word is a Hebrew abbreviation's. */
const STRAY_QUOTE = /(?<![\p{L}\d])"|(?<!\d)"(?!\p{L})/gu;

/**
 * The tags that YouTube's tag box makes of a stored one. It splits at commas, refuses angle brackets, and reads quotes
 * as grouping, which is how stray ones come to be stored.
 */
export function pasteableTags(stored: string): string[] {
  if (!NEEDS_CLEANING.test(stored)) return [stored].filter(Boolean);
  return tidy(stored)
    .replace(THOUSANDS_COMMA, '')
    .split(/[,、،]/)
    .map((tag) =>
      tidy(
        tag
          .trim()
          .replace(WRAPPED, '$2')
          .replace(STRAY_QUOTE, '')
          .replace(/[<>«»]/g, ' '),
      ),
    )
    .filter(Boolean);
}

const pasteable = (tags: readonly string[]): string[] => [...new Set(tags.flatMap(pasteableTags))];

/** YouTube's count: the tags, the commas between them, and two quotes for each tag with a space. */
export function tagCharacters(tags: readonly string[]): number {
  const costs = pasteable(tags).map((tag) => characterCount(tag) + (tag.includes(' ') ? 2 : 0));
  return sum(costs) + Math.max(0, costs.length - 1);
}

export function joinTags(tags: readonly string[]): string {
  return pasteable(tags).join(',');
}

/** Adds tags in order to those already `taken`, passing over any that would break the limit. */
export function tagsThatFit(tags: readonly string[], taken: readonly string[] = []): string[] {
  return tags.reduce<string[]>(
    (kept, tag) => (tagCharacters([...kept, tag]) <= TAG_LIMIT ? [...kept, tag] : kept),
    [...taken],
  );
}
