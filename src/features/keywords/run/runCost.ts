import { useQuery } from '@tanstack/react-query';

import { seedInput } from '@/domain/input/inputs';
import { type KeywordRun, scopedKey, workLeft } from '@/domain/model/keywordRun';
import type { AppThunk } from '@/store/services';
import { useAppDispatch, useAppSelector, useNow } from '@/store/hooks';
import { dotted, searchCount } from '@/utils/format';

import { findRecentRun } from './recentRun';
import { completeRun } from './runActions';
import type { RunEntry } from './runJob';

/** The most searches that completing a run can take. */
function costToComplete(run: KeywordRun, retryModel: boolean): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { videoData, textModel }) => {
    if (run.source === 'sample') return 0;
    const { phrases, expands } = workLeft(run, retryModel);
    // With no model, the phrases come from the seed's own search.
    const searched = new Set(expands && !textModel() ? [run.seed, ...phrases] : phrases);
    return videoData.live.costOf([...searched], run.locale) + (expands ? getState().settings.phraseCount : 0);
  };
}

/** The most searches that running a seed can take. */
function costOfSeed(seed: string): AppThunk<Promise<number>> {
  return async (dispatch, getState, { videoData }) => {
    const recent = await dispatch(findRecentRun(seed));
    if (recent) return dispatch(costToComplete(recent.output, false));
    const { locale, phraseCount } = getState().settings;
    return phraseCount + videoData.live.costOf([seed], locale);
  };
}

/** Until the cache has been asked, this gives the full price, which is never too low. */
export function useSeedCost(typed: string): number {
  const dispatch = useAppDispatch();
  const { phraseCount, locale, model } = useAppSelector((state) => state.settings);
  const searches = useAppSelector((state) => state.searches);
  const seed = seedInput(locale.language).safeParse(typed).data ?? '';
  const { data } = useQuery({
    queryKey: ['seedCost', seed, phraseCount, locale, model, searches, useNow()],
    queryFn: () => dispatch(costOfSeed(seed)),
    enabled: seed !== '',
    gcTime: 0,
  });
  return data ?? phraseCount + 1;
}

export function costInWords(cost: number): string {
  return cost === 0 ? 'no searches' : `up to ${searchCount(cost)}`;
}

/** A button that completes a run, with what that can cost in its label. */
export function useCompletion(
  entry: RunEntry,
  label: string,
  retryModel = false,
): { label: string; start(): Promise<void> } {
  const dispatch = useAppDispatch();
  const { phraseCount, model } = useAppSelector((state) => state.settings);
  const { output: run, sample } = entry;
  const { data: cost } = useQuery({
    queryKey: [
      'completionCost',
      scopedKey(run, run.seed),
      workLeft(run, retryModel),
      phraseCount,
      model,
      useNow(),
    ],
    queryFn: () => dispatch(costToComplete(run, retryModel)),
    gcTime: 0,
  });
  return {
    label: dotted(label, !sample && cost !== undefined && costInWords(cost)),
    start: () => dispatch(completeRun(entry, { retryModel })),
  };
}
