import type { Dispatch } from '@reduxjs/toolkit';

import { Failure, type FailureKind, failureKindOf } from '@/domain/model/failure';
import { pacificDay, tallyOn } from '@/domain/model/searchDay';
import type { SearchMeter } from '@/services/videoData/liveVideoData';

import type { RootState } from './rootReducer';
import { searchRefunded, searchSent } from './slices/searches';

/** Turned away before any quota is charged. Any other search may have been, even if no answer came. */
const NEVER_CHARGED: FailureKind[] = [
  'insecureAddress',
  'keyMissing',
  'keyInvalid',
  'keyRestricted',
  'apiDisabled',
  'searchLimit',
  'unitLimit',
];

export function createSearchMeter(store: { getState(): RootState; dispatch: Dispatch }): SearchMeter {
  return async (searchesToKeep, search) => {
    const day = pacificDay(Date.now());
    const { settings, searches, session } = store.getState();
    // YouTube's own refusal does not block: trying again is free, and its quota may have been raised.
    const left = settings.searchAllowance - tallyOn(day, searches).used;
    if (left <= searchesToKeep) throw new Failure(left <= 0 ? 'searchLimit' : 'keptForTracker');

    // Counted before it is sent, so that searches in flight together cannot overdraw the day.
    store.dispatch(searchSent(day));
    try {
      return await search();
    } catch (error) {
      const kind = failureKindOf(error);
      if (NEVER_CHARGED.includes(kind) && store.getState().session.keyId === session.keyId)
        store.dispatch(searchRefunded({ day, refused: kind === 'searchLimit' }));
      throw error;
    }
  };
}
