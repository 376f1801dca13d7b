import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import type { HistoryList } from '@/services/storage/historyStore';
import { useAppDispatch, useServices } from '@/store/hooks';
import { recentSeedsCleared } from '@/store/slices/recentSeeds';

/** Shorter than a deliberate second tap, longer than a double tap. */
const DOUBLE_TAP_MS = 350;

/** Follows History only while its screen is in front, so that saving elsewhere never sorts the list. */
export function useHistoryList(): HistoryList {
  const { history } = useServices();
  const isFocused = useIsFocused();
  const [list, setList] = useState(history.list);
  useEffect(() => {
    if (!isFocused) return;
    const show = (): void => setList(history.list());
    void history.load().then(show);
    return history.subscribe(show);
  }, [history, isFocused]);
  return list;
}

interface HistoryActions {
  pin(key: string, pinned: boolean): void;
  remove(key: string): void;
  clear(): void;
}

export function useHistoryActions(): HistoryActions {
  const { history } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const lastRemovedAt = useRef(-Infinity);

  return useMemo(
    () => ({
      pin: (key, pinned) => void history.setPinned(key, pinned),

      async remove(key) {
        // The next row slides under the finger, and a double tap would delete it too, past the reach of Undo.
        if (performance.now() - lastRemovedAt.current < DOUBLE_TAP_MS) return;
        lastRemovedAt.current = performance.now();
        const entry = await history.remove(key);
        if (entry)
          toast({ text: 'Deleted', action: { label: 'Undo', onPress: () => void history.save(entry) } });
      },

      async clear() {
        dispatch(recentSeedsCleared());
        toast(
          (await history.clear())
            ? { text: 'History cleared' }
            : { text: 'History could not be cleared', problem: true },
        );
      },
    }),
    [history, dispatch, toast],
  );
}
