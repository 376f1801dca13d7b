import { splitList } from '@/domain/input/typedList';
import { toHashtags, topicHashtags, topicNames } from '@/domain/metadata/hashtag';
import { isLatinScript, variationsOf } from '@/domain/language/variations';
import { indexText, shareFound, wordsOf } from '@/domain/language/words';
import { listOf } from '@/utils/collections';

const FEWEST = 5;
const TEMPLATE_COUNT = 7;
const MOST = 10;
/** A longer name is niche enough, and unreadable with a word added. */
const LONGEST_NAME_TO_EXTEND = 36;

export const GROUPS = [
  {
    name: 'Trending',
    wanted: 'broad, widely used',
    endings: listOf('video'),
    general: listOf('#trending, #viral, #mustwatch, #newvideo, #explore, #trendingnow, #viralvideo'),
  },
  {
    name: 'Niche',
    wanted: 'specific, less crowded',
    endings: listOf('tips, for beginners, guide, explained, tutorial, community, ideas, basics'),
    general: listOf('#howto, #tipsandtricks, #tutorial, #beginnerguide, #deepdive, #explained, #stepbystep'),
  },
  {
    name: 'Shorts',
    wanted: 'short-form video',
    endings: listOf('shorts, clips, hacks'),
    general: listOf(
      '#shorts, #youtubeshorts, #shortsfeed, #shortvideo, #quicktips, #shortsvideo, #in60seconds',
    ),
  },
] as const;
type Group = (typeof GROUPS)[number];

/** A topic that names one kind of video takes no second: "cooking tips guide". */
const VIDEO_KINDS = listOf(
  'tips, tricks, guide, explained, tutorial, ideas, basics, hacks, clips, review, course',
);

function ownTemplates(group: Group, topic: string, language: string): string[] {
  const name = topicNames(topic, language).at(-1);
  if (!name || name.length > LONGEST_NAME_TO_EXTEND) return [];
  // English words are not glued to a topic in another script.
  if (!isLatinScript(name)) return group.name === 'Niche' ? variationsOf(name, language) : [];
  const holdsAny = (words: string[]): boolean => shareFound(words, indexText(name)) > 0;
  return group.endings
    .filter((ending) => !holdsAny(VIDEO_KINDS.includes(ending) ? VIDEO_KINDS : wordsOf(ending)))
    .map((ending) => `${name} ${ending}`);
}

interface Grouped {
  groups: { name: string; hashtags: string[] }[];
  fromModel: number;
  fromTemplates: number;
}

/**
 * Three groups of five to ten, none repeated, that open with the topic's own hashtag.
 * `answers` holds the model's list for each group, empty if it has none.
 */
export function hashtagGroups(
  topic: string,
  language: string,
  answers: readonly (readonly string[])[],
): Grouped {
  const named = topicHashtags(topic, language);
  const openings = { Trending: named, Niche: [], Shorts: ['#shorts'] };
  // Kept for their own groups, so that each of those can always reach five.
  const reserved = new Set(
    GROUPS.flatMap(({ general }) => general.filter((hashtag) => hashtag !== named[0]).slice(-FEWEST)),
  );
  const used = new Set<string>();
  const take = (hashtags: readonly string[], count: number): string[] => {
    const taken = [...new Set(hashtags)].filter((hashtag) => !used.has(hashtag)).slice(0, count);
    taken.forEach((hashtag) => used.add(hashtag));
    return taken;
  };
  const unreserved = (texts: readonly string[]): string[] =>
    toHashtags(texts, language).filter((hashtag) => !reserved.has(hashtag));

  const counts = { fromModel: 0, fromTemplates: 0 };
  const groups = GROUPS.map((group, index) => {
    const own = take(named.slice(0, 1), 1);
    // A model sometimes puts a whole list in one item.
    const items = (answers[index] ?? []).flatMap(splitList);
    const written = take(unreserved(items), MOST - own.length);
    const chosen = [...own, ...written];
    const templates = unreserved([...openings[group.name], ...ownTemplates(group, topic, language)]);
    const filling =
      chosen.length < FEWEST ? take([...templates, ...group.general], TEMPLATE_COUNT - chosen.length) : [];
    counts.fromModel += written.length;
    counts.fromTemplates += filling.length;
    return { name: group.name, hashtags: [...chosen, ...filling] };
  });
  return { groups, ...counts };
}
