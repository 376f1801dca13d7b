import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';

import { FailureMessage } from '@/components/screen/failures';
import { Page } from '@/components/ui/layout';
import type { ResultProps } from '@/components/tool/types';
import type { FailureKind } from '@/domain/model/failure';
import { entryKey } from '@/domain/model/history';
import { useAppSelector } from '@/store/hooks';

import { MoreIdeasSheet } from '../components/MoreIdeasSheet';
import { PhraseSheet } from '../components/PhraseSheet';
import { useCompletion } from '../run/runCost';
import type { RunEntry } from '../run/runJob';
import { RunList } from '../components/RunList';
import { useShortlistLoaded } from '../components/useShortlistLoaded';

interface Props extends ResultProps<'keywords'> {
  /** Offered when the seed itself fails. */
  alternatives?: ReactNode;
}

function SeedFailure({ entry, kind }: { entry: RunEntry; kind: FailureKind }): ReactElement {
  const { label, start } = useCompletion(entry, 'Try again');
  return <FailureMessage kind={kind} retry={{ label, onPress: () => void start() }} />;
}

export function KeywordResult({ entry, alternatives }: Props): ReactElement {
  useShortlistLoaded();
  const [openPhrase, setOpenPhrase] = useState<string | null>(null);
  const [showingIdeas, setShowingIdeas] = useState(false);
  const showIdeas = useCallback(() => setShowingIdeas(true), []);

  const live = useAppSelector((state) => state.keywordRuns[entryKey(entry)]);
  // Deferred, so that drawing thirty rows never holds up the next request.
  const run = useDeferredValue(useMemo(() => live ?? { entry, scoring: [], jobs: 0 }, [live, entry]));
  const { output } = run.entry;
  const [seedRow] = output.rows;

  if (run.jobs === 0 && !output.expanded && seedRow?.problem && !seedRow.evidence) {
    return (
      <Page>
        <SeedFailure entry={run.entry} kind={seedRow.problem} />
        {alternatives}
      </Page>
    );
  }

  const openRow = output.rows.find(({ phrase }) => phrase === openPhrase);
  return (
    <>
      <RunList run={run} onOpen={setOpenPhrase} onMoreIdeas={showIdeas} />
      {openRow && (
        <PhraseSheet
          isScoring={run.scoring.includes(openRow.phrase)}
          row={openRow}
          scope={output}
          onClose={() => setOpenPhrase(null)}
        />
      )}
      {showingIdeas && <MoreIdeasSheet run={run} onClose={() => setShowingIdeas(false)} />}
    </>
  );
}
