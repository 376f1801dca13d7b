import { useMutation } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import { Bar } from '@/components/ui/gauges';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SearchesLeft } from '@/components/screen/SearchesLeft';
import { Text } from '@/components/ui/Text';
import type { FailureKind } from '@/domain/model/failure';
import { type KeywordRun, needsScoring } from '@/domain/model/keywordRun';
import { useMoves } from '@/navigation/hooks';
import type { OpenRun } from '@/store/slices/keywordRuns';
import { countWhere, isPresent } from '@/utils/collections';
import { dotted } from '@/utils/format';

import { useCompletion } from '../run/runCost';

export const RunProgress = memo(function RunProgress({
  run: { entry, jobs },
}: {
  run: OpenRun;
}): ReactElement {
  const { rows, locale, expanded } = entry.output;
  const total = rows.length - 1;
  const scored = countWhere(rows.slice(1), (row) => row.evidence !== null);
  const beforeIdeas = jobs > 0 ? 'Finding ideas' : 'No ideas yet';
  const progress = expanded ? `${scored}/${total} scored` : beforeIdeas;
  return (
    <Column gap={4}>
      <Row spread>
        <Text voice="measure" testID="run-progress">
          {dotted(progress, locale.region)}
        </Text>
        <SearchesLeft source={entry.output.source} />
      </Row>
      <Column style={{ opacity: jobs > 0 ? 1 : 0 }}>
        <Bar label="Phrases scored" share={scored / Math.max(1, total)} />
      </Column>
    </Column>
  );
});

/** The last row's problem is the one that ended the run; an earlier one may have been its own alone. */
function whyUnfinished({ rows, expansionProblem }: KeywordRun): FailureKind {
  const problems = rows.filter(needsScoring).map(({ problem }) => problem);
  return problems.filter(isPresent).pop() ?? expansionProblem ?? 'stopped';
}

export function UnfinishedNotice({ run: { entry } }: { run: OpenRun }): ReactElement {
  const { label, start } = useCompletion(entry, 'Score the rest');
  return (
    <FailureNotice
      kind={whyUnfinished(entry.output)}
      retry={{ label, testID: 'resume', onPress: () => void start() }}
    />
  );
}

export function ModelFailedNotice({ run: { entry } }: { run: OpenRun }): ReactElement {
  const { label, start } = useCompletion(entry, 'Retry the model', true);
  const { mutate, isSuccess: hasRetried, isPending } = useMutation({ mutationFn: start });
  const retry = {
    label: isPending ? 'Asking the model…' : label,
    testID: 'retry-model',
    onPress: () => isPending || mutate(),
  };
  return (
    <Notice
      message={`The model failed or timed out${hasRetried ? ' again' : ''}, so these are only variations of your seed.`}
      detail="If a retry works, its phrases take their place."
      actions={[retry]}
    />
  );
}

export function UncoveredNotice(): ReactElement {
  const moves = useMoves();
  const addKey = { label: 'Add a key', onPress: () => moves.toTab('Settings') };
  return (
    <Notice message="Some phrases are not in the sample library, so they have no score." actions={[addKey]} />
  );
}
