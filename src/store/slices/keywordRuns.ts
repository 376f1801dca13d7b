import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { entryKey, type EntryOf } from '@/domain/model/history';
import type { KeywordRun } from '@/domain/model/keywordRun';

export interface OpenRun {
  entry: EntryOf<'keywords'>;
  /** Phrases waiting for their scores. */
  scoring: string[];
  /** How many pieces of work are under way: the run itself, and ideas added to it. */
  jobs: number;
}

const initialState: Record<string, OpenRun> = {};

/** The runs worked on since start-up, by entry key. History holds their saved copies. */
export const keywordRunsSlice = createSlice({
  name: 'keywordRuns',
  initialState,
  reducers: {
    jobStarted(runs, { payload: entry }: PayloadAction<EntryOf<'keywords'>>) {
      const { scoring = [], jobs = 0 } = runs[entryKey(entry)] ?? {};
      runs[entryKey(entry)] = { entry, scoring, jobs: jobs + 1 };
    },
    runChanged(
      runs,
      { payload }: PayloadAction<{ key: string; output: KeywordRun; queued?: string[]; done?: string[] }>,
    ) {
      const run = runs[payload.key];
      if (!run) return;
      run.entry.output = payload.output;
      run.scoring = [...run.scoring, ...(payload.queued ?? [])].filter(
        (phrase) => !payload.done?.includes(phrase),
      );
    },
    jobEnded(runs, { payload: key }: PayloadAction<string>) {
      const run = runs[key];
      if (run && --run.jobs === 0) run.scoring = [];
    },
  },
});

export const { jobStarted, runChanged, jobEnded } = keywordRunsSlice.actions;
