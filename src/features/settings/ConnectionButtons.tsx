import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Failure } from '@/domain/model/failure';
import { ModelFailure } from '@/services/textModel/types';

interface Props<Typed extends FieldValues, Values> {
  /** "data key" or "model". */
  what: string;
  form: UseFormReturn<Typed, unknown, Values>;
  test(values: Values): Promise<void>;
  save(values: Values): Promise<void>;
  /** Absent while there is nothing to remove. */
  remove?(): Promise<void>;
}

type Step = 'test' | 'save' | 'remove';

/** Test, Save and Remove for a service's form, and what came of the last one. A test that passes saves too. */
export function ConnectionButtons<Typed extends FieldValues, Values>({
  what,
  form,
  test,
  save,
  remove,
}: Props<Typed, Values>): ReactElement {
  const { mutate, variables, isPending, data, error } = useMutation({
    async mutationFn(step: Step) {
      let outcome = '';
      if (step === 'remove') return remove?.().then(() => `The ${what} is removed.`);
      await form.handleSubmit(async (values) => {
        if (step === 'test') await test(values);
        await save(values);
        outcome = step === 'test' ? `The ${what} works, and is saved.` : `The ${what} is saved.`;
      })();
      return outcome;
    },
  });

  const button = (step: Step, label: string, kind: 'primary' | 'secondary' | 'danger'): ReactElement => (
    <Button
      grow
      kind={kind}
      label={label}
      testID={`${step}-${what.replace(' ', '-')}`}
      busy={isPending && variables === step}
      // A test saves when it passes, which would undo a Save or Remove made meanwhile.
      disabled={isPending && variables !== step}
      onPress={() => mutate(step)}
    />
  );
  const isOurs = error instanceof Failure || error instanceof ModelFailure;

  return (
    <>
      <Row wrap gap={8}>
        {button('save', 'Save', 'primary')}
        {button('test', 'Test', 'secondary')}
        {remove && button('remove', 'Remove', 'danger')}
      </Row>
      {!!data && <Notice message={data} />}
      {error && (
        <Notice problem message={isOurs ? error.message : `The ${what} could not be saved on this device`} />
      )}
    </>
  );
}
