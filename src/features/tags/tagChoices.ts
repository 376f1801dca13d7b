import type { OfferedTag } from '@/components/tool/TagPicker';
import { type InputRule, parsedBy } from '@/domain/input/inputs';
import { splitList } from '@/domain/input/typedList';
import { pasteableTags, TAG_LIMIT, tagCharacters, tagsThatFit } from '@/domain/metadata/tagLimit';
import type { OutputOf } from '@/domain/model/history';
import { uniqueBy } from '@/utils/collections';
import { tidy } from '@/utils/text';

import { tagKey } from './rankTags';

type Tags = OutputOf<'tags'>;

const MOST_ADDED_AT_ONCE = 100;
const OPENING_QUOTE = /(?<!\d)["“”]/;

function readOwnTags(text: string): string[] | null {
  // A list loses its quotes, so an inch mark passes through it as a prime.
  const marked = OPENING_QUOTE.test(text) ? text : text.replace(/["”]/g, '″');
  const tags = splitList(marked)
    .flatMap((item) => (/^#[^\d\s]/.test(item) ? item.split(/(?:^| )#/) : item))
    .flatMap((item) => pasteableTags(tidy(item.replace(/″/g, '"'))));
  return tags.length > 0 ? uniqueBy(tags, tagKey) : null;
}

export const ownTagsInput: InputRule<string[]> = parsedBy(readOwnTags, 'Type at least one tag')
  .refine(
    (tags) => tags.length <= MOST_ADDED_AT_ONCE,
    `Too many: add at most ${MOST_ADDED_AT_ONCE} tags at once`,
  )
  .refine(
    (tags) => tags.every((tag) => tagCharacters([tag]) <= TAG_LIMIT),
    `One tag is over ${TAG_LIMIT} characters. Put commas between tags`,
  );

const keysOf = (tags: readonly string[]): Set<string> => new Set(tags.map(tagKey));

/** The phrase, the creator's own tags, then the rest. */
export function offeredTags({ tags, channelCounts, ownTags = [] }: Tags): OfferedTag[] {
  const suggested = tags.map((tag, place) => ({ tag, channels: channelCounts?.[place] }));
  const keys = keysOf(tags);
  const own = ownTags.filter((tag) => !keys.has(tagKey(tag))).map((tag) => ({ tag }));
  return [...suggested.slice(0, 1), ...own, ...suggested.slice(1)];
}

const allOf = (tags: Tags): string[] => offeredTags(tags).map(({ tag }) => tag);

function selecting(tags: Tags, wanted: readonly string[]): Tags {
  const keys = keysOf(wanted);
  return { ...tags, selected: allOf(tags).filter((tag) => keys.has(tagKey(tag))) };
}

/** Added tags are selected even past the limit, so that the creator decides which others give way. */
export function withOwnTags(tags: Tags, added: readonly string[]): Tags {
  const ownTags = uniqueBy([...(tags.ownTags ?? []), ...added], tagKey);
  return selecting({ ...tags, ownTags }, [...tags.selected, ...added]);
}

/** Own tags stay, a tag that was offered before stays on or off, and new ones are selected while there is room. */
export function withChoicesOf(earlier: Tags, fresh: Tags): Tags {
  const kept = selecting({ ...fresh, ownTags: earlier.ownTags }, earlier.selected);
  const seen = keysOf(allOf(earlier));
  const newcomers = fresh.selected.filter((tag) => !seen.has(tagKey(tag)));
  return selecting(kept, tagsThatFit(newcomers, kept.selected));
}
