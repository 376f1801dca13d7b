import { scopedKey } from '@/domain/model/keywordRun';
import { CACHE_LIFETIME_MS } from '@/services/storage/cacheRows';
import type { AppThunk, Services } from '@/store/services';
import type { RootState } from '@/store/rootReducer';
import { selectScope } from '@/store/selectors';
import { isWithin } from '@/utils/time';

import { isRunning, type RunEntry } from './runJob';

export function recipeOf(state: RootState, { textModel }: Services): string {
  return `${state.settings.phraseCount} ${textModel()?.id ?? ''}`.trim();
}

/** The entry key of the run that this seed had in the last six hours with today's options. */
export function recentRunKey(
  state: RootState,
  services: Services,
  seed: string,
  now: number,
): string | undefined {
  const wanted = scopedKey(selectScope(state), seed);
  const recent = state.recentSeeds.find((other) => scopedKey(other, other.seed) === wanted);
  const isCurrent =
    recent?.recipe === recipeOf(state, services) && isWithin(CACHE_LIFETIME_MS, recent.ranAt, now);
  return isCurrent ? recent.entryKey : undefined;
}

/** That run, if it has not been deleted. */
export function findRecentRun(seed: string): AppThunk<Promise<RunEntry | undefined>> {
  return async (_dispatch, getState, services) => {
    const key = recentRunKey(getState(), services, seed, Date.now());
    if (!key) return;
    const entry = isRunning(key) ? getState().keywordRuns[key]?.entry : await services.history.read(key);
    return entry?.tool === 'keywords' ? entry : undefined;
  };
}
