import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useToast } from '@/components/ui/Toast';
import type { HistoryList } from '@/services/storage/historyStore';
import { useAppDispatch, useServices } from '@/store/hooks';
import { recentSeedsCleared } from '@/store/slices/recentSeeds';
import { forgetTagEntries } from '@/store/tagEntries';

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

export interface HistoryActions {
  pin(key: string, pinned: boolean): void;
  remove(key: string): void;
  clear(): void;
}

export function useHistoryActions(): HistoryActions {
  const { history } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const lastMovedAt = useRef(-Infinity);

  return useMemo(() => {
    /** Pinning or deleting slides another row under the finger, where a double tap would act on it too. */
    function isSecondTap(): boolean {
      if (performance.now() - lastMovedAt.current < DOUBLE_TAP_MS) return true;
      lastMovedAt.current = performance.now();
      return false;
    }

    return {
      pin(key, pinned) {
        if (!isSecondTap()) void history.setPinned(key, pinned);
      },

      async remove(key) {
        if (isSecondTap()) return;
        const entry = await history.remove(key);
        if (!entry) return;
        const undo = { label: 'Undo', onPress: () => void history.save(entry) };
        toast({ text: `Deleted “${entry.title}”`, action: undo });
      },

      async clear() {
        dispatch(recentSeedsCleared());
        dispatch(forgetTagEntries());
        toast(
          (await history.clear())
            ? { text: 'History cleared' }
            : { text: 'History could not be cleared', problem: true },
        );
      },
    };
  }, [history, dispatch, toast]);
}
