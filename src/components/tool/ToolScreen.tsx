import { type ComponentType, type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';

import type { ToolId } from '@/domain/model/history';

import { FailureMessage } from '../screen/failures';
import { Page, Pinned } from '../ui/layout';
import { StateMessage } from '../ui/StateMessage';
import { SampleSuggestions, type SuggestionKind } from './SampleSuggestions';
import { Screen } from '../screen/Screen';
import { Skeleton } from '../ui/Skeleton';
import type { ResultProps, ToolLabel } from './types';
import { ToolInput, type ToolInputProps } from './ToolInput';
import type { ToolRun } from './useToolRun';

interface Props<Id extends ToolId> {
  tool: ToolLabel;
  input: ToolInputProps;
  run: Omit<ToolRun<Id, never>, 'start'>;
  Result: ComponentType<ResultProps<Id>>;
  /** What the tool will do, for the empty screen. */
  intro: string;
  suggests: SuggestionKind;
  skeleton: 'rows' | 'chips';
  /** Pinned under the field. */
  controls?: ReactNode;
  /** Inputs that are one tap away while there is no result. */
  shortcuts?: ReactNode;
  /** Shown in place of everything under the controls. */
  blocker?: ReactNode;
}

/** A tool with one field: its empty, loading, failed and finished states. */
export function ToolScreen<Id extends ToolId>(props: Props<Id>): ReactElement {
  const { tool, input, run, Result, intro, suggests, skeleton, controls, shortcuts, blocker } = props;
  const { submit, error } = input.field;

  // Under refused text, the last result or failure would read as its answer.
  const forgetLastRun = useEffectEvent(run.reset);
  useEffect(() => {
    if (error) forgetLastRun();
  }, [error]);

  const idle = (
    <>
      {run.failure ? (
        <FailureMessage kind={run.failure} retry={{ label: 'Try again', onPress: submit }} />
      ) : (
        <StateMessage icon={tool.icon} title={tool.blurb} body={intro} />
      )}
      {shortcuts}
      <SampleSuggestions of={suggests} onPick={submit} />
    </>
  );
  return (
    <Screen title={tool.name}>
      <Pinned gap={6}>
        <ToolInput {...input} />
        {controls}
      </Pinned>
      {run.entry && !blocker ? (
        <Result key={run.entry.id} entry={run.entry} />
      ) : (
        <Page>{blocker || (run.pending ? <Skeleton shape={skeleton} /> : idle)}</Page>
      )}
    </Screen>
  );
}
