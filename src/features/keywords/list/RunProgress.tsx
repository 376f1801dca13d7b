import type { ReactElement } from 'react';

import { SearchesLeft } from '@/components/screen/SearchesLeft';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { KeywordRun } from '@/domain/model/keywordRun';
import { countWhere } from '@/utils/collections';
import { counted, dotted } from '@/utils/format';

import type { RunState } from '../run/KeywordRuns';

function progressOf({ rows, expanded, moreIdeas }: KeywordRun, state: RunState): string {
  const phrases = rows.filter(({ origin }) => origin !== 'seed');
  if (state.name === 'findingIdeas') return 'Finding ideas';
  if (phrases.length > 0) return `${countWhere(phrases, (row) => !!row.evidence)}/${phrases.length} scored`;
  return expanded ? counted(moreIdeas.length, 'idea') : 'No ideas yet';
}

export function RunProgress({ run, state }: { run: KeywordRun; state: RunState }): ReactElement {
  return (
    <Row spread>
      <Text voice="measure" testID="run-progress">
        {dotted(progressOf(run, state), run.locale.region)}
      </Text>
      <SearchesLeft source={run.source} />
    </Row>
  );
}
