import { z } from 'zod';

import { DAY_MS, HOUR_MS, isWithin } from '@/utils/time';

import { SearchScope } from './keywordRun';
import { nextReset } from './searchDay';
import { type DataSource, Timestamp, Video } from './video';

export const RANK_DEPTH = 100;
export const MAX_SEARCHES_PER_CHECK = 3;
const CHECKS_KEPT = 90;

/** Null means not in the top 100. */
const Rank = z.int().min(1).max(RANK_DEPTH).nullable();
export type Rank = z.infer<typeof Rank>;

export const RankCheck = z.object({ id: z.string(), checkedAt: Timestamp, rank: Rank });
export type RankCheck = z.infer<typeof RankCheck>;

export const Rival = Video.pick({ id: true, title: true, channelTitle: true, thumbnailUrl: true }).extend({
  rank: Rank.unwrap(),
});
export type Rival = z.infer<typeof Rival>;

export const TrackedItem = SearchScope.extend({
  id: z.string(),
  /** Which of its source's ten storage rows holds it. */
  slot: z.int().nonnegative(),
  videoId: z.string(),
  videoTitle: z.string(),
  thumbnailUrl: z.string().nullable(),
  keyword: z.string(),
  alertsOn: z.boolean(),
  lastRank: Rank,
  bestRank: Rank,
  createdAt: Timestamp,
  lastCheckedAt: Timestamp.nullable(),
  lastManualCheckAt: Timestamp.nullable(),
  checks: z.array(RankCheck),
  /** The keyword's score on the day it was added, if it came from the Keyword tool. */
  opportunity: z.int().min(0).max(100).optional(),
  /** The videos just above it at the last check, best first. */
  rivals: z.array(Rival).optional(),
  /** When the video was last found to be private or deleted, for as long as it is. */
  missingAt: Timestamp.optional(),
});
export type TrackedItem = z.infer<typeof TrackedItem>;

export function slotKey({ source, slot }: Pick<TrackedItem, 'source' | 'slot'>): string {
  return `${source}/${slot}`;
}

export function withCheck(
  { rivals: _outdated, missingAt: _found, ...item }: TrackedItem,
  check: RankCheck,
): TrackedItem {
  const best = Math.min(item.bestRank ?? Infinity, check.rank ?? Infinity);
  return {
    ...item,
    lastRank: check.rank,
    bestRank: best === Infinity ? null : best,
    lastCheckedAt: check.checkedAt,
    checks: [...item.checks, check].slice(-CHECKS_KEPT),
  };
}

export function isDailyCheckDue(item: TrackedItem, now: number): boolean {
  return !isWithin(DAY_MS, item.missingAt ?? item.lastCheckedAt, now);
}

/** When "Check now" is next allowed, or null if it is allowed now. */
export function manualCheckWait({ lastManualCheckAt }: TrackedItem, now: number): number | null {
  return lastManualCheckAt && isWithin(HOUR_MS, lastManualCheckAt, now)
    ? Date.parse(lastManualCheckAt) + HOUR_MS
    : null;
}

export function mostSearchesPerCheck(source: DataSource): number {
  return source === 'live' ? MAX_SEARCHES_PER_CHECK : 0;
}

/** The most that the daily checks can still spend before YouTube's day ends. */
export function searchesKeptForChecks(items: readonly TrackedItem[], now: number): number {
  const dayEnd = nextReset(now) - 1;
  const due = items.filter(
    (item) =>
      item.source === 'live' &&
      !item.missingAt &&
      (isDailyCheckDue(item, now) || isDailyCheckDue(item, dayEnd)),
  );
  return due.length * MAX_SEARCHES_PER_CHECK;
}
