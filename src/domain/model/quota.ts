import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

export const FREE_AUDITS = 3;
export const AUDITS_PER_REWARD = 2;
export const FREE_SLOTS = 3;
export const MAX_SLOTS = 10;

export const Quota = z.object({
  auditCreditsToday: z.int().nonnegative(),
  auditDate: z.string(),
  bonusSlots: z
    .int()
    .min(0)
    .max(MAX_SLOTS - FREE_SLOTS),
});
export type Quota = z.infer<typeof Quota>;

export function localDay(now: number): string {
  return lightFormat(now, 'yyyy-MM-dd');
}

export function auditCredits(quota: Quota, day: string): number {
  return quota.auditDate === day ? quota.auditCreditsToday : FREE_AUDITS;
}
