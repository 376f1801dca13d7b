import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { FailureMessage } from '@/components/screen/failures';
import type { ResultProps } from '@/components/tool/types';
import { Page } from '@/components/ui/layout';
import { entryKey } from '@/domain/model/history';
import { scopedKey } from '@/domain/model/keywordRun';

import { useShortlistLoaded } from '../components/useShortlistLoaded';
import { RunList } from '../list/RunList';
import { useRuns, useRunState } from '../run/useRuns';
import { PhraseSheet } from '../sheet/PhraseSheet';

interface Props extends ResultProps<'keywords'> {
  /** Offered when the sample library lacks the seed. */
  alternatives?: ReactNode;
}

export function KeywordResult({ entry, alternatives }: Props): ReactElement {
  useShortlistLoaded();
  const runs = useRuns();
  const state = useRunState(entryKey(entry));
  const [openKey, setOpenKey] = useState<string>();
  // A tick late, so that requests leave before thirty rows are drawn. A deferred render could wait out the whole run.
  const latest = useMemo(() => ({ entry, state }), [entry, state]);
  const [shown] = useDebounce(latest, 0);
  const { rows, source, locale } = entry.output;

  if (rows.some(({ origin, problem }) => origin === 'seed' && problem === 'notInSample')) {
    return (
      <Page>
        <FailureMessage kind="notInSample" />
        {alternatives}
      </Page>
    );
  }

  const row = rows.find(({ phrase }) => scopedKey(entry.output, phrase) === openKey);
  return (
    <>
      <RunList {...shown} onOpen={setOpenKey} />
      {row && (
        <PhraseSheet
          item={{ source, locale, row }}
          isScoring={state.waiting.includes(row.phrase)}
          onScore={() => runs.score(entryKey(entry), [{ source, locale, row }])}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
