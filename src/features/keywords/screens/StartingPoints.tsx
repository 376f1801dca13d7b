import { type ReactElement, useMemo } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectScope } from '@/store/selectors';
import { useMyUploads } from '@/store/useMyUploads';

import { asSeed } from '../ideas/runRequest';
import { seedsFromUploads } from '../ideas/seedsFromUploads';

interface Props {
  onPick(seed: string): void;
}

function Seeds({
  label,
  testID,
  seeds,
  onPick,
}: Props & { label: string; testID: string; seeds: string[] }): ReactElement | null {
  if (seeds.length === 0) return null;
  return (
    <Column gap={4}>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup label={label}>
        {[...new Set(seeds)].map((seed) => (
          <Chip key={seed} testID={testID} label={seed} onPress={() => onPick(asSeed(seed))} />
        ))}
      </ChipGroup>
    </Column>
  );
}

/** Seeds that are a tap away: recent ones, and some from the creator's own uploads. */
export function StartingPoints({ onPick }: Props): ReactElement {
  const { source, locale } = useAppSelector(selectScope);
  const recent = useAppSelector((state) => state.recentSeeds).filter(
    (run) => run.source === source && !run.isList,
  );
  const { uploads } = useMyUploads(source);
  const suggested = useMemo(
    () => seedsFromUploads(uploads ?? [], locale.language),
    [uploads, locale.language],
  );
  return (
    <>
      <Seeds
        label="Recent seeds"
        testID="recent-seed"
        seeds={recent.map(({ seed }) => seed)}
        onPick={onPick}
      />
      <Seeds label="From your uploads" testID="upload-seed" seeds={suggested} onPick={onPick} />
    </>
  );
}
