import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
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
  test(values: Values, signal: AbortSignal): Promise<void>;
  /** Why a test may take long. */
  whileTesting?: string;
  save(values: Values): Promise<void>;
  /** Absent while there is nothing to remove. */
  remove?(): Promise<void>;
}

type Step = 'test' | 'save' | 'remove';

function wordsFor(error: Error, what: string): string {
  if (error instanceof Failure && error.kind === 'offline')
    return `The ${what} could not be tested, as YouTube did not answer. Check your connection, or save it untested`;
  const isOurs = error instanceof Failure || error instanceof ModelFailure;
  return isOurs ? error.message : `The ${what} could not be saved on this device`;
}

/** Test, Save and Remove for a service's form, and what came of the last one. A test that passes saves too. */
export function ConnectionButtons<Typed extends FieldValues, Values>({
  what,
  form,
  test,
  whileTesting,
  save,
  remove,
}: Props<Typed, Values>): ReactElement {
  const { mutate, reset, variables, isPending, data, error } = useMutation({
    async mutationFn({ step, canceller: { signal } }: { step: Step; canceller: AbortController }) {
      let outcome = '';
      if (step === 'remove') return remove?.().then(() => `The ${what} is removed.`);
      await form.handleSubmit(async (values) => {
        if (step === 'test') await test(values, signal);
        if (signal.aborted) return;
        await save(values);
        outcome = step === 'test' ? `The ${what} works, and is saved.` : `The ${what} is saved.`;
      })();
      return outcome;
    },
  });
  const underWay = isPending ? variables.step : null;

  function cancel(): void {
    variables?.canceller.abort();
    reset();
  }

  // A test, under way or over, says nothing about text that was typed since.
  const onEdit = useEffectEvent(cancel);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && onEdit() }),
    [form],
  );

  const button = (step: Step, label: string, kind: 'primary' | 'secondary' | 'danger'): ReactElement => (
    <Button
      grow
      kind={kind}
      label={label}
      testID={`${step}-${what.replace(' ', '-')}`}
      busy={underWay === step}
      // A test saves when it passes, which would undo a Save or Remove made meanwhile.
      disabled={isPending && underWay !== step}
      onPress={() => mutate({ step, canceller: new AbortController() })}
    />
  );

  return (
    <>
      <Row wrap gap={8}>
        {button('save', 'Save', 'primary')}
        {button('test', 'Test', 'secondary')}
        {remove && button('remove', 'Remove', 'danger')}
      </Row>
      {underWay === 'test' && (
        <Notice
          message={`Testing the ${what}…`}
          detail={whileTesting}
          actions={[{ label: 'Cancel', onPress: cancel }]}
        />
      )}
      {!!data && <Notice message={data} />}
      {error && <Notice problem message={wordsFor(error, what)} />}
    </>
  );
}
