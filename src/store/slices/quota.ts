import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  AUDITS_PER_REWARD,
  FREE_AUDITS,
  FREE_SLOTS,
  MAX_SLOTS,
  type Quota,
  withAuditCredits,
} from '@/domain/model/quota';
import { DataSource } from '@/domain/model/video';

const initialState: Quota = { auditCreditsToday: FREE_AUDITS, auditDate: '', bonusSlots: 0 };

export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    auditCreditSpent: (
      quota,
      { payload: { source, day } }: PayloadAction<{ source: DataSource; day: string }>,
    ) => withAuditCredits(quota, source, day, -1),
    /** Like a slot, a reward counts for both sources, so adding a key does not lose it. */
    auditCreditsEarned: (quota, { payload: day }: PayloadAction<string>) =>
      DataSource.options.reduce(
        (soFar, source) => withAuditCredits(soFar, source, day, AUDITS_PER_REWARD),
        quota,
      ),
    slotEarned(quota) {
      quota.bonusSlots = Math.min(MAX_SLOTS - FREE_SLOTS, quota.bonusSlots + 1);
    },
  },
});

export const { auditCreditSpent, auditCreditsEarned, slotEarned } = quotaSlice.actions;
