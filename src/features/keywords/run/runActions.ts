import pLimit from 'p-limit';

import { failureKindOf } from '@/domain/model/failure';
import { entryKey } from '@/domain/model/history';
import { hasPhrase, type Idea, unscoredRow, workLeft } from '@/domain/model/keywordRun';
import { phraseKey } from '@/domain/input/phrase';
import type { AppThunk } from '@/store/services';
import { newEntry } from '@/store/newEntry';
import { selectScope } from '@/store/selectors';
import { seedRun } from '@/store/slices/recentSeeds';
import { uniqueBy } from '@/utils/collections';
import { pause } from '@/utils/time';

import { modelIdeas, variationIdeas, videoIdeas } from '../ideas/expansions';
import { findRecentRun, recipeOf } from './recentRun';
import { isRunning, type Job, type RunEntry, runJob, stopRuns, unfinishedWork } from './runJob';

const DRAW_FIRST_MS = 120;

function chooseExpansions(job: Job): AppThunk<Promise<{ ideas: Idea[]; modelFailed: boolean }>> {
  return async (_dispatch, _getState, { textModel, cache }) => {
    const { seed, locale, source } = job.current();
    const model = textModel();
    if (!model)
      return {
        ideas: videoIdeas(seed, locale.language, await job.scorer.firstPageVideos(seed)),
        modelFailed: false,
      };
    // A seed that the sample library lacks ends here, not in thirty rows that it lacks too.
    if (source === 'sample') await job.scorer.firstPageVideos(seed);
    try {
      return {
        ideas: await modelIdeas({ model, cache, signal: job.signal }, seed, locale.language),
        modelFailed: false,
      };
    } catch (error) {
      if (job.signal.aborted) throw error;
      return { ideas: variationIdeas(seed, locale.language), modelFailed: true };
    }
  };
}

/** Lists the expansions and scores them. A model that answers at last takes the place of the variations. */
function expand(job: Job): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const chosen = await dispatch(chooseExpansions(job)).catch((error: unknown) =>
      job.change({ expansionProblem: job.signal.aborted ? 'stopped' : failureKindOf(error) }),
    );
    if (!chosen || (chosen.modelFailed && job.current().expanded)) return;
    const kept = job.current().rows.filter((row) => row.origin !== 'variation');
    const listed = chosen.ideas.slice(0, getState().settings.phraseCount).map(unscoredRow);
    const rows = uniqueBy([...kept, ...listed], (row) => phraseKey(row.phrase));
    job.change({ rows, expanded: true, expansionProblem: undefined, modelFailed: chosen.modelFailed });
    await job.score(rows.slice(kept.length).map((row) => row.phrase));
  };
}

async function offerMoreIdeas(job: Job): Promise<void> {
  if (!job.current().expanded || job.scorer.videosSeen.size === 0) return;
  // Mining two hundred videos takes a moment, so the last scores are drawn first.
  await pause(DRAW_FIRST_MS);
  const { seed, locale, rows, moreIdeas } = job.current();
  const found = videoIdeas(
    seed,
    locale.language,
    [...job.scorer.videosSeen.values()],
    rows.map((row) => row.phrase),
  );
  job.change({ moreIdeas: uniqueBy([...moreIdeas, ...found], (idea) => idea.phrase) });
}

/** Does whatever the run still lacks, and pays only for that. */
export function completeRun(entry: RunEntry, { retryModel = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const key = entryKey(entry);
    if (isRunning(key)) return;
    stopRuns((other) => other !== key);
    const unfinished = unfinishedWork(key);
    await dispatch(
      runJob(entry, async (job) => {
        // The wait is part of the job, so that Stop or a new seed can end it.
        await Promise.allSettled(unfinished);
        if (job.signal.aborted) return;
        const { phrases, expands } = workLeft(job.current(), retryModel);
        await Promise.all([job.score(phrases), expands && dispatch(expand(job))]);
        await offerMoreIdeas(job);
      }),
    );
  };
}

// One at a time, so that the second tap of a double tap finds the run that the first one made.
const inTurn = pLimit(1);

export interface StartedRun {
  entry: RunEntry;
  done: Promise<void>;
}

/** Stops any other run. The same seed within six hours carries on its own run and History entry. */
export function startRun(seed: string): AppThunk<Promise<StartedRun>> {
  return (dispatch, getState, services) =>
    inTurn(async () => {
      const scope = selectScope(getState());
      const rows = [unscoredRow({ phrase: seed, origin: 'seed' })];
      const entry =
        (await dispatch(findRecentRun(seed))) ??
        newEntry({
          tool: 'keywords',
          input: seed,
          title: seed,
          sample: scope.source === 'sample',
          output: { ...scope, seed, rows, expanded: false, modelFailed: false, moreIdeas: [] },
        });
      dispatch(
        seedRun({
          ...scope,
          seed,
          entryKey: entryKey(entry),
          ranAt: entry.createdAt,
          recipe: recipeOf(getState(), services),
        }),
      );
      return { entry, done: dispatch(completeRun(entry)) };
    });
}

export function addIdea(entry: RunEntry, idea: Idea): AppThunk<Promise<void>> {
  return runJob(entry, async (job) => {
    const run = job.current();
    if (hasPhrase(run, idea.phrase)) return;
    job.change({ rows: [...run.rows, unscoredRow(idea)] });
    await job.score([idea.phrase]);
  });
}

export function stopRun(entry: RunEntry): void {
  stopRuns((key) => key === entryKey(entry));
}
