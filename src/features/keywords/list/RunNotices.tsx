import { type ReactElement, useState } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { type KeywordRun, needsScoring } from '@/domain/model/keywordRun';
import { useMoves } from '@/navigation/hooks';
import { countWhere } from '@/utils/collections';
import { counted, dotted, highestCost } from '@/utils/format';

import type { RunState } from '../run/KeywordRuns';
import type { Goal } from '../run/runRules';
import { useFromRuns, useRuns } from '../run/useRuns';

interface Props {
  runKey: string;
  run: KeywordRun;
  state: RunState;
}

function useResume(runKey: string, goal: Goal, label: string): Action {
  const runs = useRuns();
  const cost = useFromRuns(() => runs.costToResume(runKey, goal));
  return { label: dotted(label, highestCost(cost)), onPress: () => runs.resume(runKey, goal) };
}

function CutOff({ runKey, run, state }: Props): ReactElement {
  const resume = { ...useResume(runKey, 'rest', 'Score the rest'), testID: 'resume' };
  if (state.cause) return <FailureNotice kind={state.cause} retry={resume} />;
  const missing = counted(countWhere(run.rows, needsScoring), 'phrase is', 'phrases are');
  return (
    <Notice
      message={run.expanded ? `${missing} not scored yet` : 'This run ended before it found its phrases'}
      actions={[resume]}
    />
  );
}

function ModelFailed({ runKey, run, state }: Props): ReactElement {
  const { label, onPress } = useResume(runKey, 'model', 'Retry the model');
  const [hasRetried, setRetried] = useState(false);
  const isAsking = state.name === 'findingIdeas';
  const retry = {
    label: isAsking ? 'Asking the model…' : label,
    testID: 'retry-model',
    onPress() {
      setRetried(true);
      onPress();
    },
  };
  const result = run.mode === 'auto' ? 'these are only variations of your seed' : 'its ideas are missing';
  return (
    <Notice
      message={`The model failed or timed out${hasRetried && !isAsking ? ' again' : ''}, so ${result}.`}
      actions={[retry]}
    />
  );
}

export function RunNotices(props: Props): ReactElement {
  const { run, state } = props;
  const moves = useMoves();
  const addKey = { label: 'Add a key', onPress: () => moves.toTab('Settings') };
  return (
    <>
      {state.name === 'cutOff' && <CutOff {...props} />}
      {run.modelFailed && <ModelFailed {...props} />}
      {run.rows.some(({ origin, evidence }) => origin === 'seed' && evidence?.top.length === 0) && (
        <Notice message="YouTube has nothing for this seed. Check the spelling, or try a broader one." />
      )}
      {run.rows.some(({ problem }) => problem === 'notInSample') && (
        <Notice
          message="Some phrases are not in the sample library, so they have no score."
          actions={[addKey]}
        />
      )}
    </>
  );
}
