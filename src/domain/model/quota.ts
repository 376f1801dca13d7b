import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import type { DataSource } from './video';

export const FREE_AUDITS = 3;
export const AUDITS_PER_REWARD = 2;
export const FREE_SLOTS = 3;
export const MAX_SLOTS = 10;

const AuditCredits = z.object({ auditCreditsToday: z.int().nonnegative(), auditDate: z.string() });

export const Quota = AuditCredits.extend({
  /** The sample library has credits of its own, so that trying it uses up no real audit. */
  sample: AuditCredits.optional(),
  bonusSlots: z
    .int()
    .min(0)
    .max(MAX_SLOTS - FREE_SLOTS),
});
export type Quota = z.infer<typeof Quota>;

export function localDay(now: number): string {
  return lightFormat(now, 'yyyy-MM-dd');
}

export function auditCredits(quota: Quota, source: DataSource, day: string): number {
  const credits = source === 'live' ? quota : quota.sample;
  return credits?.auditDate === day ? credits.auditCreditsToday : FREE_AUDITS;
}

export function withAuditCredits(quota: Quota, source: DataSource, day: string, change: number): Quota {
  const credits = {
    auditCreditsToday: Math.max(0, auditCredits(quota, source, day) + change),
    auditDate: day,
  };
  return { ...quota, ...(source === 'live' ? credits : { sample: credits }) };
}
