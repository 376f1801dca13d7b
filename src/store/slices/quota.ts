import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  auditCredits,
  AUDITS_PER_REWARD,
  FREE_AUDITS,
  FREE_SLOTS,
  MAX_SLOTS,
  type Quota,
} from '@/domain/model/quota';

const initialState: Quota = { auditCreditsToday: FREE_AUDITS, auditDate: '', bonusSlots: 0 };

const addingCredits =
  (change: number) =>
  (quota: Quota, { payload: day }: PayloadAction<string>): Quota => ({
    ...quota,
    auditCreditsToday: Math.max(0, auditCredits(quota, day) + change),
    auditDate: day,
  });

export const quotaSlice = createSlice({
  name: 'quota',
  initialState,
  reducers: {
    auditCreditSpent: addingCredits(-1),
    auditCreditsEarned: addingCredits(AUDITS_PER_REWARD),
    slotEarned(quota) {
      quota.bonusSlots = Math.min(MAX_SLOTS - FREE_SLOTS, quota.bonusSlots + 1);
    },
  },
});

export const { auditCreditSpent, auditCreditsEarned, slotEarned } = quotaSlice.actions;
