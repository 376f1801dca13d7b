import { localDay } from '@/domain/model/quota';
import type { RewardOutcome } from '@/services/ads';

import type { AppThunk } from './services';
import { auditCreditsEarned, slotEarned } from './slices/quota';

export type Reward = 'audits' | 'slot';

let isShowing = false;

/** Resolves to null when a reward is already showing, so that one completion grants once. */
export function earnReward(reward: Reward): AppThunk<Promise<RewardOutcome | null>> {
  return async (dispatch, _getState, { ads }) => {
    if (isShowing) return null;
    isShowing = true;
    const outcome = await ads.showReward().catch((): RewardOutcome => 'unavailable');
    isShowing = false;
    if (outcome === 'completed')
      dispatch(reward === 'slot' ? slotEarned() : auditCreditsEarned(localDay(Date.now())));
    return outcome;
  };
}
