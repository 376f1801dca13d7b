import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Idea, KeywordRun } from '@/domain/model/keywordRun';

import { isAtWork, type RunState } from '../run/KeywordRuns';
import { useScoreLabel } from './IdeaList';

interface Props {
  run: KeywordRun;
  state: RunState;
  ticked: Idea[];
  onStop(): void;
  onScore(ideas: Idea[]): void;
  onMoreIdeas(): void;
}

/** The next thing to do with a run. Each has its own key, so that a press that began on one cannot end on another. */
export function RunButton({ run, state, ticked, onStop, onScore, onMoreIdeas }: Props): ReactElement {
  const label = useScoreLabel(
    run,
    ticked.map(({ phrase }) => phrase),
  );
  if (isAtWork(state)) {
    return (
      <Button
        key="stop"
        grow
        testID="stop"
        kind="danger"
        icon="stop-circle-outline"
        label={state.name === 'stopping' ? 'Stopping…' : 'Stop'}
        onPress={onStop}
      />
    );
  }
  if (ticked.length > 0 || (run.rows.length === 1 && run.moreIdeas.length > 0)) {
    return (
      <Button
        key="score"
        grow
        testID="score-chosen"
        disabled={ticked.length === 0}
        label={ticked.length > 0 ? label : 'Tick ideas to score'}
        onPress={() => onScore(ticked)}
      />
    );
  }
  return (
    <Button
      grow
      testID="more-ideas"
      kind="secondary"
      icon="bulb-outline"
      label="More ideas"
      onPress={onMoreIdeas}
    />
  );
}
