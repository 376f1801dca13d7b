import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type Outcome,
  scopedKey,
  type SearchScope,
  type ShortlistItem,
  withOutcome,
} from '@/domain/model/keywordRun';

const initialState: Record<string, ShortlistItem> = {};

export const shortlistSlice = createSlice({
  name: 'shortlist',
  initialState,
  reducers: {
    phraseStarred(items, { payload: item }: PayloadAction<ShortlistItem>) {
      items[scopedKey(item, item.row.phrase)] = item;
    },
    phraseUnstarred(items, { payload: key }: PayloadAction<string>) {
      delete items[key];
    },
    phrasesScored(items, { payload }: PayloadAction<{ scope: SearchScope; outcomes: readonly Outcome[] }>) {
      for (const outcome of payload.outcomes) {
        const item = items[scopedKey(payload.scope, outcome.phrase)];
        const before = item?.row.evidence;
        // A whole score is not given up for part of a newer one.
        if (!item || (before && outcome.problem)) continue;
        if (before && before.measuredAt !== outcome.evidence?.measuredAt) item.previous = before;
        item.row = withOutcome(item.row, outcome);
      }
    },
  },
});

export const { phraseStarred, phraseUnstarred, phrasesScored } = shortlistSlice.actions;
