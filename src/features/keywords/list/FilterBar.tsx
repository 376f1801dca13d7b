import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/layout';
import { MAX_SEED_LENGTH } from '@/domain/input/inputs';

import type { PhraseFilter } from './phraseFilter';

interface Props {
  filter: PhraseFilter;
  onChange(filter: PhraseFilter): void;
  children: ReactNode;
}

export function FilterBar({ filter, onChange, children }: Props): ReactElement {
  return (
    <Row wrap gap={8}>
      <Column style={{ flex: 1, minWidth: 150 }}>
        <Field
          testID="filter"
          icon="funnel-outline"
          label="Filter by a word"
          placeholder="Filter"
          maxLength={MAX_SEED_LENGTH}
          value={filter.words}
          onChangeText={(words) => onChange({ ...filter, words })}
        />
      </Column>
      <Chip
        testID="good-only"
        role="checkbox"
        label="Good only"
        checked={filter.goodOnly}
        onPress={() => onChange({ ...filter, goodOnly: !filter.goodOnly })}
      />
      {children}
    </Row>
  );
}
