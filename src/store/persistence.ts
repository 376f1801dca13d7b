import {
  type Dispatch,
  isAction,
  type Middleware,
  type MiddlewareAPI,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import { RecentSeed, ShortlistItem } from '@/domain/model/keywordRun';
import { MAX_SLOTS, Quota } from '@/domain/model/quota';
import { SearchTally } from '@/domain/model/searchDay';
import { Settings } from '@/domain/model/settings';
import { slotKey, TrackedItem } from '@/domain/model/tracking';
import { DataSource } from '@/domain/model/video';
import type { RowStore } from '@/services/storage/rowStore';
import { valueOf } from '@/services/storage/rowText';

import { restored, type RootState } from './rootReducer';
import { quotaSlice } from './slices/quota';
import { recentSeedsSlice } from './slices/recentSeeds';
import { searchesSlice } from './slices/searches';
import { settingsSlice } from './slices/settings';
import { shortlistSlice } from './slices/shortlist';
import { trackerSlice } from './slices/tracker';

/**
 * A slice that lives in storage. A change is saved by replaying its action on the stored row, not by writing out
 * the state in memory, so two browser tabs each keep the other's work.
 */
interface SavedSlice {
  name: keyof RootState;
  save(rows: RowStore, before: RootState, after: RootState, action: UnknownAction): void;
  read(rows: RowStore, current: RootState): Promise<Partial<RootState>>;
}

function inOneRow<Name extends keyof RootState>(
  { name, reducer }: { name: Name; reducer: Reducer<RootState[Name]> },
  schema: z.ZodType<RootState[Name]>,
): SavedSlice {
  return {
    name,
    save: (rows, before, _after, action) =>
      void rows.update(name, schema, (stored) => reducer(stored ?? before[name], action)),
    read: async (rows, current) => ({
      [name]: valueOf((await rows.read([name], schema))[0]) ?? current[name],
    }),
  };
}

function inRowPerItem<Item>(
  { name, reducer }: { name: keyof RootState; reducer: Reducer<Record<string, Item>> },
  select: (state: RootState) => Record<string, Item>,
  schema: z.ZodType<Item>,
  listIds: (rows: RowStore) => Promise<string[]>,
): SavedSlice {
  const rowKey = (id: string): string => `${name}/${id}`;
  return {
    name,
    save(rows, before, after, action) {
      const [old, next] = [select(before), select(after)];
      for (const id of Object.keys({ ...old, ...next }).filter((key) => old[key] !== next[key])) {
        void rows.update(rowKey(id), schema, (stored) => reducer(stored ? { [id]: stored } : {}, action)[id]);
      }
    },
    async read(rows, current) {
      const ids = await listIds(rows);
      const readings = await rows.read(ids.map(rowKey), schema);
      const items = ids.map((id, index) => {
        const reading = readings[index];
        return [id, reading?.state === 'missing' ? undefined : (valueOf(reading) ?? select(current)[id])];
      });
      return { [name]: Object.fromEntries(items.filter(([, item]) => item)) };
    },
  };
}

const SLOTS = Array.from({ length: MAX_SLOTS }, (_, slot) => slot);

/** Rows with fixed keys, so that start-up never has to list storage. */
const AT_START = [
  inOneRow(settingsSlice, Settings),
  inOneRow(quotaSlice, Quota),
  inOneRow(searchesSlice, SearchTally),
  inOneRow(recentSeedsSlice, z.array(RecentSeed)),
  inRowPerItem(
    trackerSlice,
    (state) => state.tracker,
    TrackedItem,
    async () => DataSource.options.flatMap((source) => SLOTS.map((slot) => slotKey({ source, slot }))),
  ),
];

const SHORTLIST = inRowPerItem(
  shortlistSlice,
  (state) => state.shortlist,
  ShortlistItem,
  async (rows) => (await rows.keys('shortlist/')).map((key) => key.slice('shortlist/'.length)),
);

export function savingMiddleware(rows: RowStore): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const before = store.getState();
    const result = next(action);
    const after = store.getState();
    if (isAction(action) && !restored.match(action)) {
      for (const slice of [...AT_START, SHORTLIST]) {
        if (before[slice.name] !== after[slice.name]) slice.save(rows, before, after, action);
      }
    }
    return result;
  };
}

type StoreAccess = MiddlewareAPI<Dispatch, RootState>;

async function restore(slice: SavedSlice, rows: RowStore, store: StoreAccess): Promise<void> {
  const before = store.getState();
  const saved = await slice.read(rows, before);
  // A change made during the read is not in it, so the read is repeated.
  if (store.getState()[slice.name] !== before[slice.name]) return restore(slice, rows, store);
  store.dispatch(restored(saved));
}

export async function restoreSavedState(rows: RowStore, store: StoreAccess): Promise<void> {
  await Promise.all(AT_START.map((slice) => restore(slice, rows, store)));
}

export function restoreShortlist(rows: RowStore, store: StoreAccess): Promise<void> {
  return restore(SHORTLIST, rows, store);
}

/** The slots that hold nothing, not even a row that this version cannot read. */
export async function vacantSlots(rows: RowStore, source: DataSource): Promise<number[]> {
  const keys = SLOTS.map((slot) => `${trackerSlice.name}/${slotKey({ source, slot })}`);
  const readings = await rows.read(keys, TrackedItem);
  return SLOTS.filter((slot) => ['missing', 'damaged'].includes(readings[slot]?.state ?? ''));
}
