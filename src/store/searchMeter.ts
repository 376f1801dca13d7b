import type { Dispatch } from '@reduxjs/toolkit';

import { Failure, failureKindOf } from '@/domain/model/failure';
import { pacificDay, tallyOn } from '@/domain/model/searchDay';
import type { SearchMeter } from '@/services/videoData/liveVideoData';

import type { RootState } from './rootReducer';
import { searchFailed, searchSent } from './slices/searches';

export function createSearchMeter(store: { getState(): RootState; dispatch: Dispatch }): SearchMeter {
  return async (leave, search) => {
    const day = pacificDay(Date.now());
    const { settings, searches } = store.getState();
    // YouTube's own refusal does not block: trying again is free, and its quota may have been raised.
    const left = settings.searchAllowance - tallyOn(day, searches).used;
    if (left <= leave) throw new Failure(left <= 0 ? 'searchLimit' : 'keptForTracker');

    // Counted before it is sent, so that searches in flight together cannot overdraw the day.
    store.dispatch(searchSent(day));
    try {
      return await search();
    } catch (error) {
      store.dispatch(searchFailed({ day, refused: failureKindOf(error) === 'searchLimit' }));
      throw error;
    }
  };
}
