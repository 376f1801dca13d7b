import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { type FailureKind, failureKindOf, isPassing } from '@/domain/model/failure';
import { isDailyCheckDue, manualCheckWait, type TrackedItem } from '@/domain/model/tracking';
import type { AppThunk } from '@/store/services';
import { selectTrackedItems } from '@/store/selectors';
import { dailyCheckFailureSet } from '@/store/slices/session';
import { rankChecked } from '@/store/slices/tracker';
import { dotted } from '@/utils/format';
import { isWithin, MINUTE_MS } from '@/utils/time';

import { alertText } from './rankChange';
import { scanRank } from './rankScan';

/** One change to the Tracker at a time, so that each sees what the last one recorded and nothing is paid for twice. */
export const inTrackerTurn = pLimit(1);

function check(id: string, manual: boolean): AppThunk<Promise<void>> {
  return (dispatch, getState, { videoData, notifier }) => {
    const find = (): TrackedItem | undefined => selectTrackedItems(getState()).find((item) => item.id === id);
    const checkedBefore = find()?.lastCheckedAt;
    return inTrackerTurn(async () => {
      const item = find();
      if (!item || (manual ? manualCheckWait(item, Date.now()) : !isDailyCheckDue(item, Date.now()))) return;
      // The daily check that it waited behind has just fetched the answer.
      if (item.lastCheckedAt !== checkedBefore && isWithin(MINUTE_MS, item.lastCheckedAt, Date.now())) return;

      const finding = await scanRank(videoData[item.source], item, manual ? 'manual' : 'daily');
      // It may have been deleted, or its alerts switched, while the search was out.
      const before = find();
      if (!before) return;
      dispatch(rankChecked({ id, check: { id: randomUUID(), ...finding }, manual }));

      const alert = alertText(before, finding.rank, getState().settings.alertThreshold);
      const title = dotted(item.source === 'sample' && 'Sample', item.keyword, item.videoTitle);
      // Permission can be withdrawn at any time, and the check stands without its alert.
      if (alert) await notifier.notify(title, alert, id).catch(() => undefined);
    });
  };
}

/** Bypasses the cache, at most once an hour. A failure rejects, and records nothing. */
export function checkNow(id: string): AppThunk<Promise<void>> {
  return check(id, true);
}

/** Checks every item that has gone a day without. It needs no screen, and resolves once the results are stored. */
export function runDailyChecks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { rows }) => {
    let failure: FailureKind | null = null;
    dispatch(dailyCheckFailureSet(null));
    for (const { id, source } of selectTrackedItems(getState())) {
      if (source === 'live' && failure && !isPassing(failure)) continue;
      failure = (await dispatch(check(id, false)).catch(failureKindOf)) ?? failure;
    }
    dispatch(dailyCheckFailureSet(failure));
    await rows.settled();
  };
}
