import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type RecentSeed, scopedKey } from '@/domain/model/keywordRun';
import { uniqueBy } from '@/utils/collections';

const SEEDS_KEPT = 12;

const initialState: RecentSeed[] = [];

export const recentSeedsSlice = createSlice({
  name: 'recentSeeds',
  initialState,
  reducers: {
    seedRun: (seeds, { payload }: PayloadAction<RecentSeed>) =>
      uniqueBy([payload, ...seeds], (recent) => scopedKey(recent, recent.seed)).slice(0, SEEDS_KEPT),
    recentSeedsCleared: () => [],
  },
});

export const { seedRun, recentSeedsCleared } = recentSeedsSlice.actions;
