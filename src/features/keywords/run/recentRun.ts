import { scopedKey } from '@/domain/model/keywordRun';
import { CACHE_LIFETIME_MS } from '@/services/storage/cacheRows';
import type { RootState } from '@/store/rootReducer';
import { selectScope } from '@/store/selectors';
import type { Services } from '@/store/services';
import { isWithin } from '@/utils/time';

import { type RunRequest, textOf } from '../ideas/runRequest';

/** The options that shape a run. None shapes a list. */
export function optionsKeyOf({ mode }: RunRequest, state: RootState, { textModel }: Services): string {
  return mode === 'list' ? '' : `${state.settings.phraseCount} ${textModel()?.id ?? ''}`.trim();
}

/** The key of the run that this request had in the last six hours, with today's options. */
export function recentRunKey(request: RunRequest, state: RootState, services: Services): string | undefined {
  const wanted = scopedKey(selectScope(state), textOf(request));
  const recent = state.recentSeeds.find((other) => scopedKey(other, other.seed) === wanted);
  if (!recent || !isWithin(CACHE_LIFETIME_MS, recent.ranAt, Date.now())) return undefined;
  return recent.optionsKey === optionsKeyOf(request, state, services) ? recent.entryKey : undefined;
}
