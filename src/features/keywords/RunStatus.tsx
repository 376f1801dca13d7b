import { memo, type ReactElement } from 'react';

import { FailureNotice } from '@/components/failures';
import { Bar } from '@/components/gauges';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { SearchesLeft } from '@/components/SearchesLeft';
import { Type } from '@/components/Type';
import type { FailureKind } from '@/domain/failure';
import { type KeywordRun, needsScoring } from '@/domain/keywordRun';
import { useMoves } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { OpenRun } from '@/store/slices/keywordRuns';
import { countWhere, isPresent } from '@/utils/collections';
import { dotted } from '@/utils/format';

import { costInWords } from './CostLine';
import { completeRun } from './runActions';
import { useCompletionCost } from './runCost';

export const RunProgress = memo(function RunProgress({
  run: { entry, jobs },
}: {
  run: OpenRun;
}): ReactElement {
  const { rows, locale, expanded } = entry.output;
  const total = rows.length - 1;
  const scored = countWhere(rows.slice(1), (row) => row.evidence !== null);
  const progress = expanded || jobs === 0 ? `${scored}/${total} scored` : 'Finding ideas';
  return (
    <Column gap={4}>
      <Row spread>
        <Type voice="measure" testID="run-progress">
          {dotted(progress, locale.region)}
        </Type>
        <SearchesLeft />
      </Row>
      <Column style={{ opacity: jobs > 0 ? 1 : 0 }}>
        <Bar label="Phrases scored" share={scored / Math.max(1, total)} />
      </Column>
    </Column>
  );
});

/** The last row's problem is the one that ended the run; an earlier one may have been its own alone. */
function whyUnfinished({ rows }: KeywordRun): FailureKind {
  return (
    rows
      .filter(needsScoring)
      .map(({ problem }) => problem)
      .filter(isPresent)
      .pop() ?? 'stopped'
  );
}

export function UnfinishedNotice({ run: { entry } }: { run: OpenRun }): ReactElement {
  const dispatch = useAppDispatch();
  const cost = useCompletionCost(entry.output);
  const label = dotted('Score the rest', !entry.sample && cost !== undefined && costInWords(cost));
  const retry = { label, testID: 'resume', onPress: () => void dispatch(completeRun(entry)) };
  return <FailureNotice kind={whyUnfinished(entry.output)} retry={retry} />;
}

export function ModelFailedNotice({ run: { entry } }: { run: OpenRun }): ReactElement {
  const dispatch = useAppDispatch();
  const phraseCount = useAppSelector((state) => state.settings.phraseCount);
  const label = dotted('Retry the model', !entry.sample && costInWords(phraseCount));
  const retry = {
    label,
    testID: 'retry-model',
    onPress: () => void dispatch(completeRun(entry, { retryModel: true })),
  };
  return (
    <Notice
      message="The model failed or timed out, so these are only variations of your seed."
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
