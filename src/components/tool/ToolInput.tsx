import type { ReactElement } from 'react';

import { Button } from '../ui/Button';
import { Field, type FieldProps } from '../ui/Field';
import type { ToolField } from './useToolField';

export interface ToolInputProps extends Omit<FieldProps, keyof ToolField> {
  field: ToolField;
  /** Spoken for the run button. Without it there is no button. */
  runLabel?: string;
}

export function ToolInput({ field: { submit, ...state }, runLabel, ...rest }: ToolInputProps): ReactElement {
  return (
    <Field
      testID="tool-input"
      icon="search-outline"
      enterKeyHint="search"
      onSubmitEditing={() => submit()}
      beside={
        !!runLabel && (
          <Button iconOnly testID="tool-run" icon="arrow-forward" label={runLabel} onPress={submit} />
        )
      }
      {...state}
      {...rest}
    />
  );
}
