import { useQuery } from '@tanstack/react-query';

import { seedInput } from '@/domain/inputs';
import { type KeywordRun, workLeft } from '@/domain/keywordRun';
import type { AppThunk } from '@/store/createApp';
import { useAppDispatch, useAppSelector, useNow } from '@/store/hooks';
import { countWhere } from '@/utils/collections';

import { findRecentRun } from './runActions';

/** The most searches that completing a run can take. */
function costToComplete(run: KeywordRun, { retryModel = false } = {}): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { videoData }) => {
    if (run.source === 'sample') return 0;
    const { phrases, expands } = workLeft(run, retryModel);
    const free = await Promise.all(
      phrases.map((phrase) => videoData.live.isFree({ phrase, locale: run.locale })),
    );
    return countWhere(free, (isFree) => !isFree) + (expands ? getState().settings.phraseCount : 0);
  };
}

/** The most searches that running a seed can take. */
function costOfSeed(seed: string): AppThunk<Promise<number>> {
  return async (dispatch, getState, { videoData }) => {
    const recent = await dispatch(findRecentRun(seed));
    if (recent) return dispatch(costToComplete(recent.output, { retryModel: true }));
    const { locale, phraseCount } = getState().settings;
    return phraseCount + Number(!(await videoData.live.isFree({ phrase: seed, locale })));
  };
}

/** Until the cache has been asked, this gives the full price, which is never too low. */
export function useSeedCost(typed: string): number {
  const dispatch = useAppDispatch();
  const { phraseCount, locale, model } = useAppSelector((state) => state.settings);
  const searches = useAppSelector((state) => state.searches);
  const seed = seedInput.safeParse(typed).data ?? '';
  const { data } = useQuery({
    queryKey: ['seedCost', seed, phraseCount, locale, model, searches, useNow()],
    queryFn: () => dispatch(costOfSeed(seed)),
    enabled: seed !== '',
    gcTime: 0,
  });
  return data ?? phraseCount + 1;
}

export function useCompletionCost(run: KeywordRun): number | undefined {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: ['completionCost', run.source, run.locale, workLeft(run, false), useNow()],
    queryFn: () => dispatch(costToComplete(run)),
    gcTime: 0,
  }).data;
}
