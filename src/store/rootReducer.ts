import { combineSlices, createAction, type Reducer } from '@reduxjs/toolkit';

import { quotaSlice } from './slices/quota';
import { recentSeedsSlice } from './slices/recentSeeds';
import { searchesSlice } from './slices/searches';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';
import { shortlistSlice } from './slices/shortlist';
import { trackerSlice } from './slices/tracker';

const slices = combineSlices(
  settingsSlice,
  quotaSlice,
  searchesSlice,
  recentSeedsSlice,
  trackerSlice,
  shortlistSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof slices>;

/** Puts state in place without writing it back. */
export const restored = createAction<Partial<RootState>>('restored');

export const rootReducer: Reducer<RootState> = (state, action) =>
  state && restored.match(action) ? { ...state, ...action.payload } : slices(state, action);
