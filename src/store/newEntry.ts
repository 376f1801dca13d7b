import { randomUUID } from 'expo-crypto';

import type { HistoryEntry } from '@/domain/model/history';
import { toIso } from '@/utils/time';

type Stamp = Pick<HistoryEntry, 'id' | 'createdAt' | 'pinned'>;

/** What a tool produces: an entry that has not been saved yet. */
export type Draft<Entry = HistoryEntry> = Entry extends HistoryEntry ? Omit<Entry, keyof Stamp> : never;

export function newEntry<Made extends Draft>(draft: Made): Made & Stamp {
  return { ...draft, id: randomUUID(), createdAt: toIso(Date.now()), pinned: false };
}
