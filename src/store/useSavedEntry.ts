import { useQuery } from '@tanstack/react-query';

import type { HistoryEntry } from '@/domain/model/history';

import { useServices } from './hooks';

/** Undefined while it is being read; null when there is no such entry. */
export function useSavedEntry(key: string | undefined): HistoryEntry | null | undefined {
  const { history } = useServices();
  return useQuery({
    queryKey: ['historyEntry', key],
    queryFn: async () => (key && (await history.read(key))) || null,
    gcTime: 0,
  }).data;
}
