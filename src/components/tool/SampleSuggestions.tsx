import type { ReactElement } from 'react';

import type { SampleVideoData } from '@/services/videoData/sampleVideoData';
import { useAppSelector, useServices } from '@/store/hooks';

import { Chip, ChipGroup } from '../ui/Chip';
import { Column } from '../ui/layout';
import { SectionLabel } from '../ui/Text';

export type SuggestionKind = Parameters<SampleVideoData['suggest']>[0];

interface Props {
  of: SuggestionKind;
  /** Videos that rank for this come first. */
  phrase?: string;
  onPick(value: string): void;
}

/** What the sample library holds, one tap away. Nothing is shown once there is a key. */
export function SampleSuggestions({ of, phrase, onPick }: Props): ReactElement | null {
  const { sample } = useServices().videoData;
  if (useAppSelector((state) => state.session.source) === 'live') return null;
  return (
    <Column gap={4}>
      <SectionLabel>{`Try sample ${of}`}</SectionLabel>
      <ChipGroup label={`Sample ${of}`}>
        {sample.suggest(of, phrase).map(({ label, value }) => (
          <Chip key={value} testID="suggestion" label={label} onPress={() => onPick(value)} />
        ))}
      </ChipGroup>
    </Column>
  );
}
