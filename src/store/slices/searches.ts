import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { newTally, tallyOn } from '@/domain/model/searchDay';

export const searchesSlice = createSlice({
  name: 'searches',
  initialState: newTally(''),
  reducers: {
    searchSent(tally, { payload: day }: PayloadAction<string>) {
      const today = tallyOn(day, tally);
      return { ...today, used: today.used + 1, refused: false };
    },
    searchRefunded(tally, { payload }: PayloadAction<{ day: string; refused: boolean }>) {
      if (tally.day !== payload.day) return;
      tally.used = Math.max(0, tally.used - 1);
      tally.refused ||= payload.refused;
    },
    /** Each key may belong to a project with a day's searches of its own, so the count follows the key. */
    keySwapped(
      tally,
      { payload: { day, from, to } }: PayloadAction<{ day: string; from: string; to: string }>,
    ) {
      const { used, refused, otherKeys } = tallyOn(day, tally);
      const { [to]: resumed, ...others } = { ...otherKeys, [from]: { used, refused } };
      return { ...newTally(day), ...resumed, otherKeys: others };
    },
  },
});

export const { searchSent, searchRefunded, keySwapped } = searchesSlice.actions;
