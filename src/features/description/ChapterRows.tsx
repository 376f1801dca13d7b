import type { ReactElement } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';

import { Button, IconButton } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

import { type DescriptionBrief, MAX_CHAPTERS, type TypedDescription } from './form';

export function ChapterRows({
  control,
}: {
  control: Control<TypedDescription, unknown, DescriptionBrief>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'chapters' });
  const { errors } = useFormState({ control, name: 'chapters' });
  return (
    <Column gap={6}>
      <Text voice="control">Chapters (optional)</Text>
      {fields.map(({ id }, row) => {
        const fault = errors.chapters?.[row];
        const message = fault?.time?.message ?? fault?.label?.message;
        // The message is too long for either narrow field, so it goes under the whole row.
        const shared = { control, hideLabel: true, error: undefined };
        return (
          <Column key={id} gap={4}>
            <Row gap={6}>
              <Column style={{ width: 88 }}>
                <FormField
                  {...shared}
                  verbatim
                  name={`chapters.${row}.time`}
                  label={`Chapter ${row + 1} time`}
                  placeholder="0:00"
                  keyboardType="numbers-and-punctuation"
                />
              </Column>
              <Column fill>
                <FormField
                  {...shared}
                  name={`chapters.${row}.label`}
                  label={`Chapter ${row + 1} name`}
                  placeholder="Name"
                  autoCapitalize="sentences"
                />
              </Column>
              <IconButton
                icon="trash-outline"
                label={`Remove chapter ${row + 1}`}
                onPress={() => remove(row)}
              />
            </Row>
            {!!message && <ErrorText>{message}</ErrorText>}
          </Column>
        );
      })}
      <Button
        kind="secondary"
        icon="add"
        label="Add chapter"
        disabled={fields.length >= MAX_CHAPTERS}
        onPress={() => append({ time: fields.length === 0 ? '0:00' : '', label: '' }, { shouldFocus: false })}
      />
    </Column>
  );
}
