import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type KeywordRow, scopedKey, type SearchScope, type ShortlistItem } from '@/domain/model/keywordRun';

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
    shortlistRescored(items, { payload }: PayloadAction<{ scope: SearchScope; rows: KeywordRow[] }>) {
      for (const row of payload.rows) {
        const item = items[scopedKey(payload.scope, row.phrase)];
        if (item && row.evidence) item.row = row;
      }
    },
  },
});

export const { phraseStarred, phraseUnstarred, shortlistRescored } = shortlistSlice.actions;
