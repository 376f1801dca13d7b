import { type ReactElement, useMemo } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Column } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/Text';
import type { RecentSeed } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import { selectScope } from '@/store/selectors';
import { useMyUploads } from '@/store/useMyUploads';
import { uniqueBy } from '@/utils/collections';

import { asSeed, type RunRequest } from '../ideas/runRequest';
import { seedsFromUploads } from '../ideas/seedsFromUploads';

interface Props {
  onPick(request: RunRequest): void;
}

type Seed = Pick<RecentSeed, 'seed' | 'mode'>;

function Seeds({
  label,
  testID,
  seeds,
  onPick,
}: Props & { label: string; testID: string; seeds: Seed[] }): ReactElement | null {
  if (seeds.length === 0) return null;
  return (
    <Column gap={4}>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup label={label}>
        {uniqueBy(seeds, ({ seed }) => seed).map(({ seed, mode }) => (
          <Chip
            key={seed}
            testID={testID}
            label={seed}
            onPress={() => onPick({ mode, phrases: [asSeed(seed)] })}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

/** Seeds that are a tap away: recent ones, and some from the creator's own uploads. */
export function StartingPoints({ onPick }: Props): ReactElement {
  const { source, locale } = useAppSelector(selectScope);
  const recent = useAppSelector((state) => state.recentSeeds).filter(
    (run) => run.source === source && run.mode !== 'list',
  );
  const { uploads } = useMyUploads(source);
  const suggested = useMemo(
    () => seedsFromUploads(uploads ?? [], locale.language).map((seed): Seed => ({ seed, mode: 'auto' })),
    [uploads, locale.language],
  );
  return (
    <>
      <Seeds label="Recent seeds" testID="recent-seed" seeds={recent} onPick={onPick} />
      <Seeds label="From your uploads" testID="upload-seed" seeds={suggested} onPick={onPick} />
    </>
  );
}
