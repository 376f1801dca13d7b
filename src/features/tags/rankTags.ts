import { createNameCheck } from '@/domain/language/channelNames';
import { indexText, shareFound, termsOf } from '@/domain/language/words';
import { pasteableTags, tagsThatFit } from '@/domain/metadata/tagLimit';
import type { OutputOf } from '@/domain/model/history';
import type { Video } from '@/domain/model/video';
import { countWhere, uniqueBy } from '@/utils/collections';
import { hasLetterOrDigit, lowerCase, tidy } from '@/utils/text';

const TOP_VIDEOS = 10;
export const FEWEST_TAGS = 15;
const MOST_TAGS = 30;
/** A tag that adds more words than this to the phrase is a sentence, and often a video's title. */
const MOST_WORDS_ADDED = 4;

/** Old player settings, such as "yt:cc=on", which nobody searches for. */
const PLAYER_SETTING = /^yt:/i;

type Tagged = Pick<Video, 'channelId' | 'channelTitle' | 'title' | 'tags' | 'views'>;

export interface Topic {
  phrase: string;
  /** The title of the creator's own channel, which is theirs to use. */
  ownName?: string;
}

interface Tally {
  tag: string;
  channels: Set<string>;
  views: number;
}

/** Equal for tags that differ only in letter case, in any language's rules, or in being written as a hashtag. */
export function tagKey(tag: string): string {
  return lowerCase(tag).replace(/ı/g, 'i').replace(/^#/, '');
}

function tagsIn(stored: string): string[] {
  return pasteableTags(tidy(stored)).filter((tag) => hasLetterOrDigit(tag) && !PLAYER_SETTING.test(tag));
}

/** The phrase, then the rest by how many channels use each, then by views. A tag keeps its first spelling. */
function tally(phrase: string, videos: readonly Tagged[]): [Tally, ...Tally[]] {
  const lead: Tally = { tag: pasteableTags(phrase).join(' '), channels: new Set(), views: 0 };
  const tallies = new Map([[tagKey(lead.tag), lead]]);
  for (const { tags, channelId, views } of videos) {
    for (const tag of uniqueBy(tags.flatMap(tagsIn), tagKey)) {
      const count = tallies.get(tagKey(tag)) ?? { tag, channels: new Set(), views: 0 };
      count.channels.add(channelId);
      count.views += views ?? 0;
      tallies.set(tagKey(tag), count);
    }
  }
  const rest = [...tallies.values()].slice(1);
  return [lead, ...rest.sort((a, b) => b.channels.size - a.channels.size || b.views - a.views)];
}

/** Any other tag that one channel alone uses is likely about its video and no other. */
function isCloseTo(phrase: string, tag: string): boolean {
  const phraseText = indexText(phrase);
  const added = countWhere(termsOf(tag), (term) => shareFound([term], phraseText) === 0);
  return shareFound(termsOf(phrase), indexText(tag)) > 0 && added <= MOST_WORDS_ADDED;
}

/**
 * The tags of the top ten videos, with those that are safe to paste selected. It draws on the next results, one at a
 * time, only while there are too few tags, and never pads.
 */
export function suggestTags({ phrase, ownName = '' }: Topic, videos: readonly Tagged[]): OutputOf<'tags'> {
  const namesChannel = createNameCheck(`${phrase} ${ownName}`, videos);

  function rankTop(videoCount: number): Tally[] {
    const [lead, ...rest] = tally(phrase, videos.slice(0, videoCount));
    const kept = [lead];
    for (const next of rest)
      if (kept.length < MOST_TAGS && !namesChannel(next.tag, next.channels.size)) kept.push(next);
    return kept;
  }

  let videosUsed = Math.min(TOP_VIDEOS, videos.length);
  let ranked = rankTop(videosUsed);
  while (ranked.length < FEWEST_TAGS && videosUsed < videos.length) ranked = rankTop(++videosUsed);

  const onTopic = ranked.filter(
    ({ tag, channels }, place) => place === 0 || channels.size > 1 || isCloseTo(phrase, tag),
  );
  return {
    tags: ranked.map(({ tag }) => tag),
    channelCounts: ranked.map(({ channels }) => channels.size),
    selected: tagsThatFit(onTopic.map(({ tag }) => tag)),
    videosUsed,
  };
}

/** Looks up the results past the top ten only when those give too few tags. */
export async function suggestTagsFrom<Result>(
  topic: Topic,
  results: readonly Result[],
  lookUp: (wanted: readonly Result[]) => Promise<readonly Tagged[]>,
): Promise<OutputOf<'tags'>> {
  const fromTop = suggestTags(topic, await lookUp(results.slice(0, TOP_VIDEOS)));
  return fromTop.tags.length < FEWEST_TAGS ? suggestTags(topic, await lookUp(results)) : fromTop;
}
