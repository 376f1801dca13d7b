import { localDay } from '@/domain/model/quota';
import type { RewardOutcome } from '@/services/ads';

import type { AppThunk } from './services';
import { auditCreditsEarned, slotEarned } from './slices/quota';

export type Reward = 'audits' | 'slot';

export function earnReward(reward: Reward): AppThunk<Promise<RewardOutcome>> {
  return async (dispatch, _getState, { ads }) => {
    const outcome = await ads.showReward().catch((): RewardOutcome => 'unavailable');
    if (outcome === 'completed')
      dispatch(reward === 'slot' ? slotEarned() : auditCreditsEarned(localDay(Date.now())));
    return outcome;
  };
}
