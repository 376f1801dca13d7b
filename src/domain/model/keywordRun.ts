import { z } from 'zod';

import { FailureKind } from './failure';
import { Count, DataSource, SearchLocale, Timestamp, Video } from './video';

export const RankedVideo = Video.omit({ tags: true, likes: true, comments: true }).extend({
  subscribers: Count,
});
export type RankedVideo = z.infer<typeof RankedVideo>;

/** A channel's best place in a search. */
export const Placing = z.object({ channelId: z.string(), videoId: z.string(), place: z.int().positive() });
export type Placing = z.infer<typeof Placing>;

/** What a search showed. Scores are derived from it, so new options re-rank with no request. */
export const Evidence = z.object({
  totalResults: z.number().nonnegative(),
  /** In YouTube's order, with null for a video whose details could not be read. */
  top: z.array(RankedVideo.nullable()),
  /** How many of those share a word with the phrase. */
  onTopic: z.int().nonnegative(),
  /** Where the creator's channel stood on the whole page. */
  mine: Placing.optional(),
  measuredAt: Timestamp,
});
export type Evidence = z.infer<typeof Evidence>;

export const Idea = z.object({
  phrase: z.string(),
  origin: z.enum(['seed', 'model', 'videos', 'variation', 'typed']),
  /** How many channels among the seed's results use it, and where. */
  support: z.object({ channels: z.int().positive(), usedIn: z.enum(['titles', 'tags', 'both']) }).optional(),
});
export type Idea = z.infer<typeof Idea>;

export const KeywordRow = Idea.extend({ evidence: Evidence.nullable(), problem: FailureKind.nullable() });
export type KeywordRow = z.infer<typeof KeywordRow>;

/** What one attempt to score a phrase gave. */
export type Outcome = Pick<KeywordRow, 'phrase' | 'evidence' | 'problem'>;

/** Where and how phrases were searched. */
export const SearchScope = z.object({ source: DataSource, locale: SearchLocale });
export type SearchScope = z.infer<typeof SearchScope>;

export const ScopedRow = SearchScope.extend({ row: KeywordRow });
export type ScopedRow = z.infer<typeof ScopedRow>;

export const KeywordRun = SearchScope.extend({
  /** Who picks what is scored: the app from a seed's ideas, the creator from those, or the creator with no seed. */
  mode: z.enum(['auto', 'choose', 'list']),
  /** A seed's own row comes first. */
  rows: z.array(KeywordRow),
  /** False until the seed's ideas have been found. */
  expanded: z.boolean(),
  modelFailed: z.boolean(),
  /** Offered, and not paid for. */
  moreIdeas: z.array(Idea),
});
export type KeywordRun = z.infer<typeof KeywordRun>;

export const ShortlistItem = ScopedRow.extend({
  starredAt: Timestamp,
  /** What it was scored on before, to show what moved. */
  previous: Evidence.optional(),
});
export type ShortlistItem = z.infer<typeof ShortlistItem>;

export const RecentSeed = SearchScope.extend({
  /** For a list, its phrases. */
  seed: z.string(),
  mode: KeywordRun.shape.mode,
  entryKey: z.string(),
  ranAt: Timestamp,
  /** With another phrase count or model, the same seed is a new run. */
  optionsKey: z.string(),
});
export type RecentSeed = z.infer<typeof RecentSeed>;

export function scopedKey({ source, locale }: SearchScope, phrase: string): string {
  return [source, locale.region, locale.language, phrase].join('/');
}

export function unscoredRow(idea: Idea): KeywordRow {
  return { ...idea, evidence: null, problem: null };
}

export function needsScoring(row: KeywordRow): boolean {
  return row.problem === null ? row.evidence === null : row.problem !== 'notInSample';
}

/** A failed attempt takes nothing from a row that has a score. */
export function withOutcome(row: KeywordRow, outcome: Outcome): KeywordRow {
  return row.evidence && !outcome.evidence ? row : { ...row, ...outcome };
}
