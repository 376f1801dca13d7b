import { entryKey, type EntryOf } from '@/domain/model/history';
import type { KeywordRun } from '@/domain/model/keywordRun';
import type { AppThunk } from '@/store/services';
import { selectSearchesKept } from '@/store/selectors';
import { jobEnded, jobStarted, runChanged } from '@/store/slices/keywordRuns';
import { shortlistRescored } from '@/store/slices/shortlist';

import { type Outcome, Scorer } from './Scorer';

export type RunEntry = EntryOf<'keywords'>;

export interface Job {
  signal: AbortSignal;
  scorer: Scorer;
  /** The run as it stands now. */
  current(): KeywordRun;
  /** Shows a change and saves it. */
  change(changes: Partial<KeywordRun>): void;
  score(phrases: string[]): Promise<void>;
}

interface Underway {
  key: string;
  controller: AbortController;
  done: Promise<void>;
}

const underway = new Set<Underway>();

const jobsOn = (key: string): Underway[] => [...underway].filter((job) => job.key === key);

export function isRunning(key: string): boolean {
  return jobsOn(key).some((job) => !job.controller.signal.aborted);
}

/** What a stopped run is still doing: scoring the searches that it had paid for. */
export function unfinishedWork(key: string): Promise<void>[] {
  return jobsOn(key).map((job) => job.done);
}

export function stopRuns(which: (key: string) => boolean): void {
  for (const job of underway) if (which(job.key)) job.controller.abort();
}

/** Does one piece of work on a run. Its answers land only in that run, whatever is on screen by then. */
export function runJob(entry: RunEntry, work: (job: Job) => Promise<void>): AppThunk<Promise<void>> {
  return (dispatch, getState, { history, videoData }) => {
    const key = entryKey(entry);
    const controller = new AbortController();
    const { source, locale } = entry.output;
    const currentEntry = (): RunEntry => getState().keywordRuns[key]?.entry ?? entry;
    const current = (): KeywordRun => currentEntry().output;
    let isSaved = false;

    function change(changes: Partial<KeywordRun>, done?: string[]): void {
      dispatch(runChanged({ key, output: { ...current(), ...changes }, done }));
      // A run that failed before it found anything is not worth an entry.
      if (!current().expanded && !current().rows.some((row) => row.evidence)) return;
      const next = currentEntry();
      void (isSaved ? history.revise(key, ({ pinned }) => ({ ...next, pinned })) : history.save(next));
      isSaved = true;
    }

    function onOutcomes(outcomes: Outcome[]): void {
      const rows = current().rows.map((row) => {
        const outcome = outcomes.find(({ phrase }) => phrase === row.phrase);
        return outcome
          ? { ...row, problem: outcome.problem, evidence: outcome.evidence ?? row.evidence }
          : row;
      });
      const done = outcomes.map(({ phrase }) => phrase);
      change({ rows }, done);
      dispatch(
        shortlistRescored({
          scope: { source, locale },
          rows: rows.filter((row) => done.includes(row.phrase)),
        }),
      );
    }

    const { signal } = controller;
    const searchesToKeep = selectSearchesKept(getState(), Date.now());
    const scorer = new Scorer({ data: videoData[source], locale, searchesToKeep, signal, onOutcomes });

    function score(phrases: string[]): Promise<void> {
      dispatch(runChanged({ key, output: current(), queued: phrases }));
      return scorer.score(phrases);
    }

    dispatch(jobStarted(currentEntry()));
    const job: Underway = {
      key,
      controller,
      done: work({ signal, scorer, current, change, score }).finally(() => {
        underway.delete(job);
        dispatch(jobEnded(key));
      }),
    };
    underway.add(job);
    return job.done;
  };
}
