import { sum } from '@/utils/numbers';
import { characterCount, tidy } from '@/utils/text';

export const TAG_LIMIT = 500;

/** A tag as YouTube's tag box takes it: a comma would split it, and angle brackets are refused. */
export function pasteableTag(tag: string): string {
  return /[<>,]/.test(tag) ? tidy(tag.replace(/[<>,]/g, ' ')) : tag;
}

const pasteable = (tags: readonly string[]): string[] => tags.map(pasteableTag).filter(Boolean);

/** YouTube's count: the tags, the commas between them, and two quotes for each tag with a space. */
export function tagCharacters(tags: readonly string[]): number {
  const costs = pasteable(tags).map((tag) => characterCount(tag) + (tag.includes(' ') ? 2 : 0));
  return sum(costs) + Math.max(0, costs.length - 1);
}

export function joinTags(tags: readonly string[]): string {
  return pasteable(tags).join(',');
}

/** Takes tags in order, passing over any that would break the limit. */
export function tagsThatFit(tags: readonly string[]): string[] {
  return tags.reduce<string[]>(
    (kept, tag) => (tagCharacters([...kept, tag]) <= TAG_LIMIT ? [...kept, tag] : kept),
    [],
  );
}
