import { randomUUID } from 'expo-crypto';

import type { EntryOf, ToolId } from '@/domain/history';
import { toIso } from '@/utils/time';

export type Draft<Tool extends ToolId> = Pick<
  EntryOf<Tool>,
  'tool' | 'input' | 'title' | 'sample' | 'output'
>;

export function newEntry<Tool extends ToolId>(draft: Draft<Tool>): EntryOf<Tool> {
  return { ...draft, id: randomUUID(), createdAt: toIso(Date.now()), pinned: false } as EntryOf<Tool>;
}
