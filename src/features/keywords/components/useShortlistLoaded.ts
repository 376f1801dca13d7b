import { useQuery } from '@tanstack/react-query';
import { useStore } from 'react-redux';

import { useServices } from '@/store/hooks';
import { restoreShortlist } from '@/store/persistence';
import type { RootState } from '@/store/rootReducer';

/** Loads the shortlist on first need rather than at start-up. Returns false if it could not be read. */
export function useShortlistLoaded(): boolean {
  const store = useStore<RootState>();
  const { rows } = useServices();
  const { isError } = useQuery({
    queryKey: ['shortlistLoaded'],
    queryFn: () => restoreShortlist(rows, store).then(() => true),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return !isError;
}
