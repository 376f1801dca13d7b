import { randomUUID } from 'expo-crypto';

import { type FailureKind, failureKindOf, isPassing } from '@/domain/model/failure';
import { isDailyCheckDue, manualCheckWait, type TrackedItem } from '@/domain/model/tracking';
import type { RootState } from '@/store/rootReducer';
import { selectTrackedItems } from '@/store/selectors';
import type { AppThunk } from '@/store/services';
import { checkFailed, checkFailuresCleared } from '@/store/slices/session';
import { rankChecked, videoMissed } from '@/store/slices/tracker';
import { dotted } from '@/utils/format';
import { HOUR_MS, isWithin, MINUTE_MS, toIso } from '@/utils/time';

import { alertText } from './rankChange';
import { type Occasion, scanRank } from './rankScan';
import { lookUpRivals } from './rivals';

/** An empty page is paid for, so trying again at every opening of the app could spend the whole day. */
const REST_AFTER_EMPTY_PAGE_MS = 6 * HOUR_MS;

export function selectItem(state: RootState, id: string | undefined): TrackedItem | undefined {
  return selectTrackedItems(state).find((item) => item.id === id);
}

export function waitsForKey({ session }: RootState, item: TrackedItem): boolean {
  return item.source === 'live' && session.source !== 'live';
}

function mayCheck(state: RootState, item: TrackedItem, occasion: Occasion, now: number): boolean {
  if (waitsForKey(state, item)) return false;
  if (occasion === 'manual') return manualCheckWait(item, now) === null;
  const failure = state.session.checkFailures[item.id];
  const isResting = failure?.kind === 'emptyPage' && isWithin(REST_AFTER_EMPTY_PAGE_MS, failure.at, now);
  return isDailyCheckDue(item, now) && !isResting;
}

function recordRank(item: TrackedItem, occasion: Occasion): AppThunk<Promise<void>> {
  return async (dispatch, getState, { videoData, notifier }) => {
    const { id, source } = item;
    // This costs no search, and spares those that could never find the video.
    if (!(await videoData[source].video(item.videoId, { fresh: true })))
      return void dispatch(videoMissed({ id, at: toIso(Date.now()) }));

    const { above, ...finding } = await scanRank(videoData[source], item, occasion);
    // It may have been deleted, or its alerts switched, while the search was out.
    const before = selectItem(getState(), id);
    if (!before) return;
    const check = { id: randomUUID(), ...finding };
    dispatch(rankChecked({ id, check, manual: occasion === 'manual' }));

    const alert = alertText(before, check.rank, getState().settings.alertThreshold);
    const title = dotted(source === 'sample' && 'Sample', item.keyword, item.videoTitle);
    // Permission can be withdrawn at any time, and the check stands without its alert.
    if (alert) await notifier.notify(title, alert, id).catch(() => undefined);
    await dispatch(lookUpRivals(item, check.id, above));
  };
}

/** Resolves to why it failed, if it did. A failed check records no rank. */
function checkInTurn(id: string, occasion: Occasion): AppThunk<Promise<FailureKind | undefined>> {
  return (dispatch, getState, { trackerQueue }) => {
    const checkedBefore = selectItem(getState(), id)?.lastCheckedAt;
    return trackerQueue(async () => {
      const item = selectItem(getState(), id);
      if (!item || !mayCheck(getState(), item, occasion, Date.now())) return;
      // The daily check that it waited behind has just fetched the answer.
      if (item.lastCheckedAt !== checkedBefore && isWithin(MINUTE_MS, item.lastCheckedAt, Date.now())) return;

      dispatch(checkFailuresCleared([id]));
      const kind = await dispatch(recordRank(item, occasion)).then(() => undefined, failureKindOf);
      if (kind) dispatch(checkFailed({ id, kind, at: Date.now() }));
      return kind;
    });
  };
}

/** Bypasses the cache, at most once an hour. */
export function checkNow(id: string): AppThunk<Promise<FailureKind | undefined>> {
  return checkInTurn(id, 'manual');
}

function checkThoseDue(items: readonly TrackedItem[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { rows }) => {
    let obstacle: FailureKind | undefined;
    const due = items.filter((item) => mayCheck(getState(), item, 'daily', Date.now()));
    for (const { id, source } of due) {
      if (source === 'live' && obstacle) {
        dispatch(checkFailed({ id, kind: obstacle, at: Date.now() }));
        continue;
      }
      const kind = await dispatch(checkInTurn(id, 'daily'));
      if (source === 'live' && kind && !isPassing(kind)) obstacle = kind;
    }
    await rows.settled();
  };
}

/** Checks every item that has gone a day without. It needs no screen, and resolves once the results are stored. */
export function runDailyChecks(): AppThunk<Promise<void>> {
  return (dispatch, getState) => dispatch(checkThoseDue(selectTrackedItems(getState())));
}

export function retryDailyChecks(items: readonly TrackedItem[]): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(checkFailuresCleared(items.map(({ id }) => id)));
    return dispatch(checkThoseDue(items));
  };
}
