import { pasteableTag } from '@/domain/metadata/tagLimit';
import type { Video } from '@/domain/model/video';
import { uniqueBy } from '@/utils/collections';
import { lowerCase, tidy } from '@/utils/text';

export const FEWEST_TAGS = 15;
const MOST_TAGS = 30;

type Tagged = Pick<Video, 'tags' | 'views'>;

/** By how many videos use each, then by those videos' views. A tag keeps the spelling it was first seen in. */
export function rankTags(videos: readonly Tagged[]): string[] {
  const tallies = new Map<string, { tag: string; videos: number; views: number }>();
  for (const video of videos) {
    const tags = video.tags.map((tag) => pasteableTag(tidy(tag))).filter(Boolean);
    for (const tag of uniqueBy(tags, lowerCase)) {
      const tally = tallies.get(lowerCase(tag)) ?? { tag, videos: 0, views: 0 };
      tallies.set(lowerCase(tag), {
        ...tally,
        videos: tally.videos + 1,
        views: tally.views + (video.views ?? 0),
      });
    }
  }
  return [...tallies.values()]
    .sort((a, b) => b.videos - a.videos || b.views - a.views)
    .slice(0, MOST_TAGS)
    .map(({ tag }) => tag);
}

/** Draws on the next results, one at a time, only while there are too few tags. It never pads. */
export function tagsFrom(
  top: readonly Tagged[],
  next: readonly Tagged[],
): { tags: string[]; videosUsed: number } {
  const tags = rankTags(top);
  const [another, ...rest] = next;
  return tags.length < FEWEST_TAGS && another
    ? tagsFrom([...top, another], rest)
    : { tags, videosUsed: top.length };
}
