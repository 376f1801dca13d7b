import { toHashtags, topicCore, topicHashtags } from '@/domain/metadata/hashtag';
import { isLatinScript, variationsOf } from '@/domain/language/variations';
import { listOf } from '@/utils/collections';

const FEWEST = 5;
const TEMPLATE_COUNT = 7;
const MOST = 10;

export const GROUPS = [
  {
    name: 'Trending',
    wanted: 'broad, widely used',
    patterns: listOf('_ video, trending _'),
    general: listOf('trending, viral, mustwatch, newvideo, explore, trendingnow, viralvideo'),
  },
  {
    name: 'Niche',
    wanted: 'specific, less crowded',
    patterns: listOf('_ tips, _ for beginners, _ guide, _ tutorial, _ community, _ ideas, _ basics'),
    general: listOf('howto, tipsandtricks, tutorial, beginnerguide, deepdive, explained, stepbystep'),
  },
  {
    name: 'Shorts',
    wanted: 'short-form video',
    patterns: listOf('shorts, _ shorts, _ in 60 seconds, _ hacks'),
    general: listOf('shorts, youtubeshorts, shortsfeed, shortvideo, quicktips, shortsvideo, in60seconds'),
  },
] as const;

function ownTemplates(group: (typeof GROUPS)[number], topic: string, language: string): string[] {
  const core = topicCore(topic);
  // English words are not glued to a topic in another script.
  const native = group.name === 'Niche' ? variationsOf(core, language) : [];
  const made = isLatinScript(core)
    ? group.patterns.map((pattern) => pattern.replace('_', () => core))
    : native;
  return [...(group.name === 'Trending' ? topicHashtags(topic).slice(0, 4) : []), ...toHashtags(made)];
}

/** Three groups of five to ten, none repeated. `answers` holds the model's list for each group, empty if it has none. */
export function hashtagGroups(
  topic: string,
  language: string,
  answers: readonly (readonly string[])[],
): { groups: { name: string; hashtags: string[] }[]; fromModel: number } {
  // Kept for their own groups, so that each of those can always reach five.
  const reserved = new Set(GROUPS.flatMap(({ general }) => toHashtags(general).slice(-FEWEST)));
  const used = new Set<string>();
  const take = (hashtags: readonly string[], count: number): string[] => {
    const taken = [...new Set(hashtags)].filter((hashtag) => !used.has(hashtag)).slice(0, count);
    taken.forEach((hashtag) => used.add(hashtag));
    return taken;
  };
  const unreserved = (hashtags: string[]): string[] => hashtags.filter((hashtag) => !reserved.has(hashtag));

  let fromModel = 0;
  const groups = GROUPS.map((group, index) => {
    // A model sometimes puts several hashtags in one item.
    const written = take(
      unreserved(toHashtags((answers[index] ?? []).flatMap((item) => item.split(/\s#/)))),
      MOST,
    );
    fromModel += written.length;
    const templates = [...unreserved(ownTemplates(group, topic, language)), ...toHashtags(group.general)];
    const filling = written.length < FEWEST ? take(templates, TEMPLATE_COUNT - written.length) : [];
    return { name: group.name, hashtags: [...written, ...filling] };
  });
  return { groups, fromModel };
}
