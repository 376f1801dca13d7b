import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Type } from '@/components/Type';
import type { NamedCode } from '@/domain/locales';
import { fold } from '@/utils/text';

interface Props {
  label: string;
  codes: readonly NamedCode[];
  value: string;
  onPick(code: string): void;
}

export function CodePicker({ label, codes, value, onPick }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const wanted = fold(query);
  const matches = codes.filter(({ code, name }) => fold(name).includes(wanted) || fold(code) === wanted);
  return (
    <>
      <Field
        icon="search-outline"
        label={`Find a ${label}`}
        placeholder={`Find a ${label}`}
        value={query}
        onChangeText={setQuery}
      />
      <ChipGroup role="radiogroup" label={label}>
        {matches.map(({ code, name }) => (
          <Chip key={code} role="radio" label={name} checked={code === value} onPress={() => onPick(code)} />
        ))}
      </ChipGroup>
      {matches.length === 0 && <Type voice="note">{`No ${label} matches that name.`}</Type>}
    </>
  );
}
