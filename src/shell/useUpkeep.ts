import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { backgroundWork } from '@/services/device/backgroundWork';
import { runDailyChecks } from '@/features/tracker/checks';
import type { App } from './createApp';
import { useAppSelector } from '@/store/hooks';
import { selectTrackedItems } from '@/store/selectors';

/** Takes in whatever was stored while the app was away, then makes the checks that are due. */
export async function catchUp({ store, services }: App): Promise<void> {
  await services.reload();
  await store.dispatch(runDailyChecks());
}

/** Catches up each time the app opens, and keeps the background task on for as long as anything is tracked. */
export function useUpkeep(app: App): void {
  const isTracking = useAppSelector((state) => selectTrackedItems(state).length > 0);
  const keyId = useAppSelector((state) => state.session.keyId);
  const checkedWith = useRef(keyId);

  useEffect(() => {
    void catchUp(app).then(() => app.services.cacheRows.prune());
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void catchUp(app),
    );
    return () => subscription.remove();
  }, [app]);

  useEffect(() => {
    // Checks that failed with the last key, or waited for one, need not wait for the next opening.
    if (keyId !== checkedWith.current) void app.store.dispatch(runDailyChecks());
    checkedWith.current = keyId;
  }, [app, keyId]);

  useEffect(() => {
    // Where the system refuses background work, catching up at each opening still makes the checks.
    backgroundWork.setEnabled(isTracking).catch(() => undefined);
  }, [isTracking]);
}
