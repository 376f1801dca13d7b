import { type ReactElement, useEffect } from 'react';
import { useFieldArray, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { Button, IconButton } from '@/components/ui/Button';
import { ErrorText, Field, type FieldProps, listFieldProps } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';

import { rowsAfterPaste } from './chapterList';
import type { ChapterRow } from './chapters';
import { type DescriptionBrief, MAX_CHAPTERS, type TypedDescription } from './form';

const CHARACTERS_PER_LINE = 18;

export function ChapterRows({
  form: { control, getValues, setValue, trigger },
}: {
  form: UseFormReturn<TypedDescription, unknown, DescriptionBrief>;
}): ReactElement {
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'chapters' });
  const rows = useWatch({ control, name: 'chapters' });
  const { errors, isSubmitted } = useFormState({ control });

  // A change to one row can make or mend another's fault.
  useEffect(() => {
    if (isSubmitted) void trigger('chapters');
  }, [rows, isSubmitted, trigger]);

  function change(row: number, field: keyof ChapterRow, text: string): void {
    const pasted = rowsAfterPaste(getValues(`chapters.${row}`), field, text);
    if (pasted) replace(getValues('chapters').flatMap((each, place) => (place === row ? pasted : each)));
    else setValue(`chapters.${row}.${field}`, text);
  }

  const propsOf = (row: number, field: keyof ChapterRow): Omit<FieldProps, 'label'> => ({
    ...listFieldProps(rows[row]?.[field] ?? '', CHARACTERS_PER_LINE),
    hideLabel: true,
    value: rows[row]?.[field] ?? '',
    onChangeText: (text) => change(row, field, text),
    // Only an outline: the message is too long for either narrow field, so it goes under the whole row.
    ...(errors.chapters?.[row]?.[field] && { error: '', 'aria-invalid': true }),
  });

  return (
    <Column gap={6}>
      <Text voice="control">Chapters (optional)</Text>
      {fields.map(({ id }, row) => {
        const fault = errors.chapters?.[row];
        const message = fault?.time?.message ?? fault?.label?.message;
        return (
          <Column key={id} gap={4}>
            <Row gap={6}>
              <Column style={{ width: 88 }}>
                <Field
                  {...propsOf(row, 'time')}
                  verbatim
                  label={`Chapter ${row + 1} time`}
                  placeholder="0:00"
                  keyboardType="numbers-and-punctuation"
                />
              </Column>
              <Column fill>
                <Field
                  {...propsOf(row, 'label')}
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
      <Text voice="note">You can paste a whole list into a chapter.</Text>
    </Column>
  );
}
