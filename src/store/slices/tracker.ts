import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type RankCheck, type Rival, slotKey, type TrackedItem, withCheck } from '@/domain/model/tracking';

type Items = Record<string, TrackedItem>;

const initialState: Items = {};

/** By id, not slot: the slot may have been freed and filled again while a check was under way. */
const find = (items: Items, id: string): TrackedItem | undefined =>
  Object.values(items).find((item) => item.id === id);

export const trackerSlice = createSlice({
  name: 'tracker',
  initialState,
  reducers: {
    itemTracked(items, { payload: item }: PayloadAction<TrackedItem>) {
      items[slotKey(item)] = item;
    },
    itemDeleted(items, { payload: id }: PayloadAction<string>) {
      const item = find(items, id);
      if (item) delete items[slotKey(item)];
    },
    alertsSet(items, { payload }: PayloadAction<{ id: string; alertsOn: boolean }>) {
      const item = find(items, payload.id);
      if (item) item.alertsOn = payload.alertsOn;
    },
    rankChecked(items, { payload }: PayloadAction<{ id: string; check: RankCheck; manual: boolean }>) {
      const item = find(items, payload.id);
      if (!item) return;
      if (payload.manual) item.lastManualCheckAt = payload.check.checkedAt;
      items[slotKey(item)] = withCheck(item, payload.check);
    },
    rivalsFound(items, { payload }: PayloadAction<{ id: string; checkId: string; rivals: Rival[] }>) {
      const item = find(items, payload.id);
      if (item?.checks.at(-1)?.id === payload.checkId) item.rivals = payload.rivals;
    },
    videoMissed(items, { payload }: PayloadAction<{ id: string; at: string }>) {
      const item = find(items, payload.id);
      if (item) item.missingAt = payload.at;
    },
  },
});

export const { itemTracked, itemDeleted, alertsSet, rankChecked, rivalsFound, videoMissed } =
  trackerSlice.actions;
