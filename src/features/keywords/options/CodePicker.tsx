import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { NamedCode } from '@/domain/language/locales';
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
      {matches.length === 0 && <Text voice="note">{`No ${label} matches that name.`}</Text>}
    </>
  );
}
