import { type ReactElement, useState } from 'react';

import { parseWholeNumber } from '@/domain/input/wholeNumber';
import { groupedNumber } from '@/utils/format';

import { Field, type FieldProps } from './Field';

interface Props extends Omit<FieldProps, 'value' | 'onChangeText'> {
  value: number | null;
  range: [lowest: number, highest: number];
  onValue(value: number): void;
  /** Without it, the field may not be left empty. */
  onEmpty?(): void;
}

/** Takes effect as it is typed. Text that is not valid puts back the value from before the typing began. */
export function NumberField({
  value,
  range: [lowest, highest],
  onValue,
  onEmpty,
  ...rest
}: Props): ReactElement {
  const [text, setText] = useState(value === null ? '' : String(value));
  const [valueAtFocus, setValueAtFocus] = useState(value);

  function read(typed: string): number | null | 'invalid' {
    if (typed.trim() === '') return onEmpty ? null : 'invalid';
    const number = parseWholeNumber(typed);
    return number !== null && number >= lowest && number <= highest ? number : 'invalid';
  }

  function change(typed: string): void {
    setText(typed);
    const reading = read(typed);
    const next = reading === 'invalid' ? valueAtFocus : reading;
    if (next === null) onEmpty?.();
    else onValue(next);
  }

  return (
    <Field
      verbatim
      inputMode="numeric"
      enterKeyHint="done"
      {...rest}
      value={text}
      onFocus={() => setValueAtFocus(value)}
      onChangeText={change}
      error={
        read(text) === 'invalid'
          ? `Enter a whole number from ${lowest} to ${groupedNumber(highest)}`
          : undefined
      }
    />
  );
}
