import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type SearchTally, tallyOn } from '@/domain/model/searchDay';

const initialState: SearchTally = { day: '', used: 0, refused: false };

export const searchesSlice = createSlice({
  name: 'searches',
  initialState,
  reducers: {
    searchSent(tally, { payload: day }: PayloadAction<string>) {
      return { day, used: tallyOn(day, tally).used + 1, refused: false };
    },
    searchFailed(tally, { payload }: PayloadAction<{ day: string; refused: boolean }>) {
      if (tally.day !== payload.day) return;
      tally.used = Math.max(0, tally.used - 1);
      tally.refused ||= payload.refused;
    },
    tallyRestarted: () => initialState,
  },
});

export const { searchSent, searchFailed, tallyRestarted } = searchesSlice.actions;
