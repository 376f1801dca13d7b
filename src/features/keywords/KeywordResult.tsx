import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { FailurePlacard } from '@/components/failures';
import { Page, Pinned } from '@/components/layout';
import { ResultFrame } from '@/components/ResultFrame';
import { Segmented } from '@/components/Segmented';
import { Skeleton } from '@/components/Skeleton';
import type { ResultProps } from '@/components/tool';
import { Type } from '@/components/Type';
import { entryKey } from '@/domain/history';
import { type KeywordRow, needsScoring } from '@/domain/keywordRun';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { isPresent } from '@/utils/collections';
import { capitalize } from '@/utils/text';

import { scoresOf } from './assessment';
import { MoreIdeasSheet } from './MoreIdeasSheet';
import { PhraseRow } from './PhraseRow';
import { PhraseSheet } from './PhraseSheet';
import { completeRun, stopRun } from './runActions';
import { ModelFailedNotice, RunProgress, UnfinishedNotice } from './RunStatus';
import { afterTap, DEFAULT_SORT, isAscending, type Sort, SORT_KEYS, sortRows } from './sorting';
import { SteadyHeight } from './SteadyHeight';
import { useShortlistLoaded } from './useShortlistLoaded';
import { useSteadyOrder, useTouchHold } from './useSteadyOrder';
import { ESTIMATES_NOTE, figuresInWords } from './wording';

function SortControl({ sort, onChange }: { sort: Sort; onChange(sort: Sort): void }): ReactElement {
  const [arrow, direction] = isAscending(sort) ? ['↑', 'lowest first'] : ['↓', 'highest first'];
  const options = SORT_KEYS.map((key) => ({
    value: key,
    testID: `sort-${key}`,
    label: key === sort.key ? `${capitalize(key)} ${arrow}` : capitalize(key),
    spoken: key === sort.key ? `${capitalize(key)}, ${direction}` : capitalize(key),
  }));
  return (
    <Segmented
      label="Sort by"
      options={options}
      value={sort.key}
      onChoose={(key) => onChange(afterTap(sort, key))}
    />
  );
}

export function KeywordResult({
  entry: opened,
  children,
}: ResultProps<'keywords'> & { children?: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  useShortlistLoaded();
  const run = useAppSelector((state) => state.keywordRuns[entryKey(opened)]) ?? {
    entry: opened,
    scoring: [],
    jobs: 0,
  };
  const { entry, scoring } = run;
  const { seed, rows, source, locale, expanded, modelFailed } = entry.output;
  const isRunning = run.jobs > 0;
  const channelSize = useAppSelector((state) => state.settings.channelSize);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [openPhrase, setOpenPhrase] = useState<string | null>(null);
  const [showingIdeas, setShowingIdeas] = useState(false);
  const [isHeld, holdProps] = useTouchHold(isRunning);

  const sorted = useMemo(
    () => sortRows(rows.slice(1), sort, (row) => scoresOf(row, channelSize)).map(({ phrase }) => phrase),
    [rows, sort, channelSize],
  );
  const order = useSteadyOrder(sorted, isHeld || scoring.length > 0, JSON.stringify([sort, channelSize]));
  // Notices sit above the rows, so they too wait for a finger to lift before they come or go.
  const [notices, setNotices] = useState({ isUnfinished: false, modelFailed });
  const isUnfinished = !isRunning && (!expanded || rows.some(needsScoring));
  if (!isHeld && (notices.isUnfinished !== isUnfinished || notices.modelFailed !== modelFailed)) {
    setNotices({ isUnfinished, modelFailed });
  }

  const rowOf = (wanted: string | null): KeywordRow | undefined =>
    rows.find(({ phrase }) => phrase === wanted);
  const [seedRow] = rows;
  if (!isRunning && !expanded && seedRow?.problem && !seedRow.evidence) {
    return (
      <Page>
        <FailurePlacard
          kind={seedRow.problem}
          retry={{ label: 'Try again', onPress: () => void dispatch(completeRun(entry)) }}
        />
        {children}
      </Page>
    );
  }

  const listed = [seedRow, ...order.map(rowOf)].filter(isPresent);
  const openRow = rowOf(openPhrase);
  const lines = listed.map((row) => `${row.phrase}: ${figuresInWords(scoresOf(row, channelSize))}`);
  return (
    <>
      <Pinned gap={4}>
        <RunProgress run={run} />
        <SortControl sort={sort} onChange={setSort} />
      </Pinned>
      <ResultFrame
        sample={entry.sample}
        copyText={order.join('\n')}
        shareText={[
          `Keywords for “${seed}” (${locale.region}), as estimated by Video SEO Toolkit`,
          ...lines,
        ].join('\n')}

        scrollProps={holdProps}
        extraButton={
          isRunning && (scoring.length > 0 || !expanded || modelFailed) ? (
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
              onPress={() => setShowingIdeas(true)}
            />
          )
        }
      >
        {notices.isUnfinished && <UnfinishedNotice run={run} />}
        {notices.modelFailed && <ModelFailedNotice run={run} />}
        {!entry.sample && <Type voice="note">{ESTIMATES_NOTE}</Type>}
        {listed.map((row) => (
          <SteadyHeight key={row.phrase} locked={isHeld}>
            <PhraseRow
              testID={row === seedRow ? 'keyword-seed' : 'keyword-row'}
              row={row}
              source={source}
              locale={locale}
              isScoring={scoring.includes(row.phrase)}
              onOpen={setOpenPhrase}
            />
          </SteadyHeight>
        ))}
        {isRunning && !expanded && <Skeleton shape="rows" />}
      </ResultFrame>
      {isFocused && openRow && (
        <PhraseSheet row={openRow} scope={entry.output} onClose={() => setOpenPhrase(null)} />
      )}
      {isFocused && showingIdeas && <MoreIdeasSheet run={run} onClose={() => setShowingIdeas(false)} />}
    </>
  );
}
