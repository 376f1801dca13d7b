import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useCallback, useRef, useSyncExternalStore } from 'react';

import { useNow } from '@/store/hooks';
import { useSavedEntry } from '@/store/useSavedEntry';

import type { RunRequest } from '../ideas/runRequest';
import type { KeywordRuns, RunState } from './KeywordRuns';

export const RunsContext = createContext<KeywordRuns | null>(null);

export function useRuns(): KeywordRuns {
  const runs = use(RunsContext);
  if (!runs) throw new Error('useRuns needs a RunsContext above it');
  return runs;
}

/** Follows a state or a cost. */
export function useFromRuns<T>(read: (runs: KeywordRuns) => T): T {
  const runs = useRuns();
  const last = useRef<T>(undefined);
  // Limits reset, and cached pages expire.
  useNow();
  return useSyncExternalStore(
    runs.subscribe,
    () => (last.current = replaceEqualDeep(last.current, read(runs))),
  );
}

/** For the screen that shows a run. */
export function useRunState(key: string): RunState {
  const runs = useRuns();
  useFocusEffect(useCallback(() => () => runs.dismissCause(key), [runs, key]));
  return useFromRuns(() => runs.state(key));
}

/** Until a recent run has been read, this gives the full price, which is never too low. */
export function useStartCost(request: RunRequest): number {
  useSavedEntry(useFromRuns((runs) => runs.recentKey(request)));
  return useFromRuns((runs) => runs.costToStart(request));
}
