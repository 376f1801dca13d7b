import type { ReactElement, ReactNode } from 'react';

import { entryKey, type EntryOf, type HistoryEntry } from '@/domain/model/history';
import { joinTags, TAG_LIMIT, tagCharacters } from '@/domain/metadata/tagLimit';
import { useServices } from '@/store/hooks';
import { counted } from '@/utils/format';

import { Chip, ChipGroup } from '../ui/Chip';
import { Bar } from '../ui/gauges';
import { Pinned, Row } from '../ui/layout';
import { ResultFrame } from './ResultFrame';
import { Text } from '../ui/Text';

export interface OfferedTag {
  tag: string;
  /** How many of the ranking channels use it, where that is known. */
  channels?: number;
}

interface Props {
  entry: EntryOf<'tags' | 'extract'>;
  /** In the order that they are shown and copied. */
  tags: readonly OfferedTag[];
  summary: string;
  /** Shown above the chips. */
  children?: ReactNode;
}

/** Tags to choose from, under YouTube's limit. The choice is saved with the entry. */
export function TagPicker({ entry, tags, summary, children }: Props): ReactElement {
  const { history } = useServices();
  const { selected } = entry.output;
  const characters = tagCharacters(selected);
  const isOver = characters > TAG_LIMIT;

  function toggle(tapped: string): void {
    const next = tags.map(({ tag }) => tag).filter((tag) => selected.includes(tag) !== (tag === tapped));
    void history.revise(entryKey(entry), (saved) => withSelection(saved, next));
  }

  return (
    <>
      {tags.length > 0 && (
        <Pinned gap={5}>
          <Row spread>
            <Text voice="measure">{summary}</Text>
            <Text testID="tag-counter" aria-live="polite" voice="figure" color={isOver ? 'bad' : 'ink'}>
              {`${characters}/${TAG_LIMIT}`}
            </Text>
          </Row>
          <Bar label="Characters used" share={characters / TAG_LIMIT} color={isOver ? 'bad' : 'accent'} />
        </Pinned>
      )}
      <ResultFrame
        sample={entry.sample}
        copyText={joinTags(selected)}
        refusal={isOver ? 'Over 500 characters — deselect tags' : undefined}
        credit="Videos and tags are from YouTube."
      >
        {children}
        <ChipGroup label="Tags">
          {tags.map(({ tag, channels }, index) => (
            <Chip
              key={index}
              testID="tag-chip"
              role="checkbox"
              label={tag}
              badge={channels === undefined ? undefined : usageBadge(channels)}
              checked={selected.includes(tag)}
              onPress={() => toggle(tag)}
            />
          ))}
        </ChipGroup>
      </ResultFrame>
    </>
  );
}

function usageBadge(channels: number): { text: string; spoken: string } {
  return { text: `×${channels}`, spoken: `used by ${counted(channels, 'channel')}` };
}

function withSelection<Entry extends HistoryEntry>(entry: Entry, selected: string[]): Entry {
  return { ...entry, output: { ...entry.output, selected } };
}
