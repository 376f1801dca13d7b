import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel, Text } from '@/components/ui/Text';
import { scopedKey, type ShortlistItem } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import { dotted, shortDate } from '@/utils/format';

import { PhraseRow } from './PhraseRow';
import { PhraseSheet } from './PhraseSheet';
import { useShortlistLoaded } from './useShortlistLoaded';

export function RecentSeeds({ onPick }: { onPick(seed: string): void }): ReactElement | null {
  const source = useAppSelector((state) => state.session.source);
  const recent = useAppSelector((state) => state.recentSeeds);
  const seeds = [...new Set(recent.filter((run) => run.source === source).map(({ seed }) => seed))];
  if (seeds.length === 0) return null;
  return (
    <Column gap={4}>
      <SectionLabel>Recent seeds</SectionLabel>
      <ChipGroup label="Recent seeds">
        {seeds.map((seed) => (
          <Chip key={seed} testID="recent-seed" label={seed} onPress={() => onPick(seed)} />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function Shortlist(): ReactElement {
  const isReadable = useShortlistLoaded();
  const items = Object.values(useAppSelector((state) => state.shortlist)).sort((a, b) =>
    a.starredAt < b.starredAt ? 1 : -1,
  );
  const [open, setOpen] = useState<ShortlistItem | null>(null);
  return (
    <Column>
      <SectionLabel>Shortlist</SectionLabel>
      {!isReadable && (
        <Notice problem message="Your shortlist could not be read. Come back to this screen to try again." />
      )}
      {isReadable && items.length === 0 && (
        <Text voice="note">Star a phrase to keep it here until its video is up.</Text>
      )}
      {items.map((item) => (
        <PhraseRow
          key={scopedKey(item, item.row.phrase)}
          testID="shortlist-row"
          row={item.row}
          source={item.source}
          locale={item.locale}
          footnote={dotted(
            item.source === 'sample' ? 'Sample' : item.locale.region,
            shortDate(item.row.evidence?.measuredAt ?? item.starredAt),
          )}
          onOpen={() => setOpen(item)}
        />
      ))}
      {open && <PhraseSheet row={open.row} scope={open} onClose={() => setOpen(null)} />}
    </Column>
  );
}
