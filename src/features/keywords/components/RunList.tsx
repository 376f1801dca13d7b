import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Pinned } from '@/components/ui/layout';
import { ResultFrame } from '@/components/tool/ResultFrame';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { type KeywordRow, needsScoring } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import type { OpenRun } from '@/store/slices/keywordRuns';

import { type Scores, scoresOf } from '../scoring/assessment';
import { PhraseRow } from './PhraseRow';
import { ModelFailedNotice, RunProgress, UncoveredNotice, UnfinishedNotice } from './RunStatus';
import { SortControl } from './SortControl';
import { DEFAULT_SORT, type Sort, sortRows } from '../scoring/sorting';
import { StopOrMoreIdeas } from './StopOrMoreIdeas';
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
  const list = useRef<ScrollView>(null);
  function sortFromTop(chosen: Sort): void {
    list.current?.scrollTo({ y: 0, animated: false });
    setSort(chosen);
  }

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

  return (
    <>
      <Pinned gap={4}>
        <RunProgress run={run} />
        <SortControl sort={sort} onChange={sortFromTop} />
      </Pinned>
      <ResultFrame
        sample={entry.sample}
        copyText={order.join('\n')}
        shareText={shareText}
        scrollProps={{ ...holdProps, ref: list }}
        extraButton={<StopOrMoreIdeas run={run} onMoreIdeas={onMoreIdeas} />}
      >
        {notices.isUnfinished && <UnfinishedNotice run={run} />}
        {notices.modelFailed && <ModelFailedNotice run={run} />}
        {rows.some(({ problem }) => problem === 'notInSample') && <UncoveredNotice />}
        {!entry.sample && <Text voice="note">{ESTIMATES_NOTE}</Text>}

        {listed.map((row) => (
          <PhraseRow
            key={row.phrase}
            testID={row.phrase === seed ? 'keyword-seed' : 'keyword-row'}
            featured={row.phrase === seed}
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
