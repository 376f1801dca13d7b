import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { ResultFrame } from '@/components/tool/ResultFrame';
import { Column, Pinned } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { entryKey, type EntryOf } from '@/domain/model/history';
import type { Idea } from '@/domain/model/keywordRun';

import { barePhrases, ESTIMATES_NOTE, figuresInWords } from '../components/wording';
import type { RunState } from '../run/KeywordRuns';
import { useRuns } from '../run/useRuns';
import { DEFAULT_SORT, type Sort } from '../scoring/sorting';
import { ExportButton } from './ExportButton';
import { FilterBar } from './FilterBar';
import { IdeaList } from './IdeaList';
import { NO_FILTER, passes } from './phraseFilter';
import { PhraseRow, ROW_GAP } from './PhraseRow';
import { RunButton } from './RunButton';
import { RunNotices } from './RunNotices';
import { RunProgress } from './RunProgress';
import { CompetitionNote, SortControl } from './SortControl';
import { useIdeaPicker } from './useIdeaPicker';
import { useListedPhrases } from './useListedPhrases';
import { useTouchHold, useValueBeforeHold } from './useSteadyOrder';

interface Props {
  entry: EntryOf<'keywords'>;
  state: RunState;
  onOpen(scopedKey: string): void;
}

export const RunList = memo(function RunList({ entry, state, onOpen }: Props): ReactElement {
  const runs = useRuns();
  const runKey = entryKey(entry);
  const run = entry.output;
  const { rows, source, locale } = run;
  const page = useRef<ScrollView>(null);
  const [sort, setSort] = useState(DEFAULT_SORT);
  const [filter, setFilter] = useState(NO_FILTER);
  const ideas = useIdeaPicker(run, page);

  const [isHeld, holdProps] = useTouchHold(state.name !== 'complete' || run.modelFailed);
  const items = useMemo(() => rows.map((row) => ({ source, locale, row })), [rows, source, locale]);
  const sorted = useListedPhrases(runKey, items, sort, isHeld || state.waiting.length > 0);
  const seed = sorted.filter(({ row }) => row.origin === 'seed');
  const phrases = sorted.filter((phrase) => !seed.includes(phrase) && passes(filter, phrase));
  const listed = [...seed.filter((phrase) => passes(filter, phrase)), ...phrases];
  // Notices sit above the rows, so they too wait for a finger to lift before they come or go.
  const noticed = useValueBeforeHold(
    useMemo(() => ({ run, state }), [run, state]),
    isHeld,
  );

  function sortBy(chosen: Sort): void {
    page.current?.scrollTo({ y: 0, animated: false });
    setSort(chosen);
  }

  function score(chosen: Idea[]): void {
    runs.add(runKey, chosen);
    setFilter(NO_FILTER);
    page.current?.scrollTo({ y: 0, animated: false });
  }

  const shareText = (): string =>
    [
      `Keywords for “${entry.title}” (${locale.region}), as estimated by Video SEO Toolkit`,
      ...listed.map(({ row, scores }) => `${row.phrase}: ${figuresInWords(scores)}`),
    ].join('\n');

  return (
    <>
      {(rows.length > 1 || run.mode === 'auto') && (
        <Pinned style={{ paddingBottom: ROW_GAP }}>
          <SortControl sort={sort} onChange={sortBy} />
        </Pinned>
      )}
      <ResultFrame
        sample={entry.sample}
        copyText={barePhrases(phrases.length > 0 ? phrases : listed)}
        shareText={shareText}
        credit={ESTIMATES_NOTE}
        scrollProps={{ ...holdProps, ref: page }}
        extraButton={
          <RunButton
            run={run}
            state={state}
            ticked={ideas.ticked}
            onStop={() => runs.stop(runKey)}
            onScore={score}
            onMoreIdeas={ideas.reveal}
          />
        }
      >
        <RunProgress run={run} state={state} />
        <RunNotices runKey={runKey} {...noticed} />
        {rows.length > 1 && (
          <FilterBar filter={filter} onChange={setFilter}>
            {listed.length > 0 && <ExportButton name={entry.title} phrases={listed} />}
          </FilterBar>
        )}
        <CompetitionNote sort={sort} phrases={listed} />
        <Column gap={ROW_GAP}>
          {listed.map(({ key, row, twin }) => (
            <PhraseRow
              key={key}
              testID={row.origin === 'seed' ? 'keyword-seed' : 'keyword-row'}
              featured={row.origin === 'seed'}
              row={row}
              source={source}
              locale={locale}
              twin={twin}
              isScoring={state.waiting.includes(row.phrase)}
              keepsHeight={isHeld}
              onOpen={onOpen}
            />
          ))}
        </Column>
        {listed.length === 0 && (
          <Notice
            message="No phrase passes this filter."
            actions={[{ label: 'Show all', onPress: () => setFilter(NO_FILTER) }]}
          />
        )}
        {state.name === 'findingIdeas' && !run.expanded && <Skeleton shape="rows" />}
        {ideas.isShown && (
          <>
            {ideas.anchor}
            <IdeaList run={run} ticked={ideas.ticked} onToggle={ideas.toggle} onScore={score} />
          </>
        )}
      </ResultFrame>
    </>
  );
});
