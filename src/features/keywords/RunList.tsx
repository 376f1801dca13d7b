import { memo, type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';

import { Pinned } from '@/components/layout';
import { ResultFrame } from '@/components/ResultFrame';
import { Skeleton } from '@/components/Skeleton';
import { Type } from '@/components/Type';
import { type KeywordRow, needsScoring } from '@/domain/keywordRun';
import { useAppSelector } from '@/store/hooks';
import type { OpenRun } from '@/store/slices/keywordRuns';

import { type Scores, scoresOf } from './assessment';
import { PhraseRow } from './PhraseRow';
import { stopRun } from './runActions';
import { ModelFailedNotice, RunProgress, UncoveredNotice, UnfinishedNotice } from './RunStatus';
import { SortControl } from './SortControl';
import { DEFAULT_SORT, sortRows } from './sorting';
import { useSteadyOrder, useTouchHold } from './useSteadyOrder';
import { ESTIMATES_NOTE, figuresInWords } from './wording';

interface Props {
  run: OpenRun;
  onOpen(phrase: string): void;
  onMoreIdeas(): void;
}

export const RunList = memo(function RunList({ run, onOpen, onMoreIdeas }: Props): ReactElement {
  const { entry, scoring, jobs } = run;
  const { seed, rows, source, locale, expanded, modelFailed } = entry.output;
  const channelSize = useAppSelector((state) => state.settings.channelSize);
  const scores = useMemo(
    () => new Map(rows.map((row) => [row, scoresOf(row, channelSize)])),
    [rows, channelSize],
  );
  const scoresFor = (row: KeywordRow): Scores | null => scores.get(row) ?? null;
  const [sort, setSort] = useState(DEFAULT_SORT);

  const isUnfinished = jobs === 0 && (!expanded || rows.some(needsScoring));
  const [isHeld, holdProps] = useTouchHold(jobs > 0 || isUnfinished || modelFailed);
  const sorted = sortRows(rows.slice(1), sort, scoresFor).map(({ phrase }) => phrase);
  const order = useSteadyOrder(sorted, isHeld || scoring.length > 0, JSON.stringify([sort, channelSize]));
  const listed = [seed, ...order].flatMap((wanted) => rows.find(({ phrase }) => phrase === wanted) ?? []);

  // Notices sit above the rows, so they too wait for a finger to lift before they come or go.
  const [notices, setNotices] = useState({ isUnfinished, modelFailed });
  if (!isHeld && (notices.isUnfinished !== isUnfinished || notices.modelFailed !== modelFailed)) {
    setNotices({ isUnfinished, modelFailed });
  }

  const shareText = (): string =>
    [
      `Keywords for “${seed}” (${locale.region}), as estimated by Video SEO Toolkit`,
      ...listed.map((row) => `${row.phrase}: ${figuresInWords(scoresFor(row))}`),
    ].join('\n');

  const canStop = jobs > 0 && (scoring.length > 0 || !expanded || modelFailed);
  return (
    <>
      <Pinned gap={4}>
        <RunProgress run={run} />
        <SortControl sort={sort} onChange={setSort} />
      </Pinned>
      <ResultFrame
        sample={entry.sample}
        copyText={order.join('\n')}
        shareText={shareText}
        scrollProps={holdProps}
        extraButton={
          canStop ? (
            // With its own key, a press that began on Stop cannot end on More ideas.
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
          )
        }
      >
        {notices.isUnfinished && <UnfinishedNotice run={run} />}
        {notices.modelFailed && <ModelFailedNotice run={run} />}
        {rows.some(({ problem }) => problem === 'notInSample') && <UncoveredNotice />}
        {!entry.sample && <Type voice="note">{ESTIMATES_NOTE}</Type>}
        {listed.map((row) => (
          <PhraseRow
            key={row.phrase}
            testID={row.phrase === seed ? 'keyword-seed' : 'keyword-row'}
            row={row}
            source={source}
            locale={locale}
            isScoring={scoring.includes(row.phrase)}
            keepsHeight={isHeld}
            onOpen={onOpen}
          />
        ))}
        {jobs > 0 && !expanded && <Skeleton shape="rows" />}
      </ResultFrame>
    </>
  );
});
