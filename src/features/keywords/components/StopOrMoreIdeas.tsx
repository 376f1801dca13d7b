import { memo, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { OpenRun } from '@/store/slices/keywordRuns';

import { stopRun } from '../run/runActions';

interface Props {
  run: OpenRun;
  onMoreIdeas(): void;
}

export const StopOrMoreIdeas = memo(function StopOrMoreIdeas({ run, onMoreIdeas }: Props): ReactElement {
  const { entry, scoring, jobs } = run;
  const canStop = jobs > 0 && (scoring.length > 0 || !entry.output.expanded || entry.output.modelFailed);
  // With its own key, a press that began on Stop cannot end on More ideas.
  return canStop ? (
    <Button
      key="stop"
      grow
      testID="stop"
      kind="danger"
      icon="stop-circle-outline"
      label="Stop"
      onPress={() => stopRun(entry)}
    />
  ) : (
    <Button
      grow
      testID="more-ideas"
      kind="secondary"
      icon="bulb-outline"
      label="More ideas"
      onPress={onMoreIdeas}
    />
  );
});
