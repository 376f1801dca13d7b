import { useEffect, useSyncExternalStore } from 'react';

import type { HistoryEntry } from '@/domain/model/history';

import { useServices } from './hooks';

/** Follows a saved result. Undefined while it is being read; null when there is no such entry. */
export function useSavedEntry(key: string | undefined): HistoryEntry | null | undefined {
  const { history } = useServices();
  useEffect(() => {
    if (key) void history.read(key);
  }, [history, key]);
  return useSyncExternalStore(history.subscribe, () => (key ? history.peek(key) : null));
}
