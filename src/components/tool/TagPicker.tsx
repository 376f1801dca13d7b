import type { ReactElement, ReactNode } from 'react';

import { entryKey, type EntryOf } from '@/domain/model/history';
import { joinTags, TAG_LIMIT, tagCharacters } from '@/domain/metadata/tagLimit';
import { useServices } from '@/store/hooks';

import { Chip, ChipGroup } from '../ui/Chip';
import { Bar } from '../ui/gauges';
import { Pinned, Row } from '../ui/layout';
import { ResultFrame } from './ResultFrame';
import { Text } from '../ui/Text';

interface Props {
  entry: EntryOf<'tags' | 'extract'>;
  summary: string;
  /** Shown above the chips. */
  children?: ReactNode;
}

/** Tags to choose from, under YouTube's limit. The choice is saved with the entry. */
export function TagPicker({ entry, summary, children }: Props): ReactElement {
  const { history } = useServices();
  const { tags, selected } = entry.output;
  const characters = tagCharacters(selected);
  const isOver = characters > TAG_LIMIT;

  function toggle(tag: string): void {
    const next = tags.filter((other) => selected.includes(other) !== (other === tag));
    void history.revise(entryKey(entry), ({ pinned }) => withSelection({ ...entry, pinned }, next));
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
          {tags.map((tag, index) => (
            <Chip
              key={index}
              testID="tag-chip"
              role="checkbox"
              label={tag}
              checked={selected.includes(tag)}
              onPress={() => toggle(tag)}
            />
          ))}
        </ChipGroup>
      </ResultFrame>
    </>
  );
}

function withSelection<Entry extends Props['entry']>(entry: Entry, selected: string[]): Entry {
  return { ...entry, output: { ...entry.output, selected } };
}
