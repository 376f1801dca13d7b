import { z } from 'zod';

import { FailureKind } from './failure';
import { phraseKey } from '../input/phrase';
import { Count, DataSource, SearchLocale, Timestamp, Video } from './video';

export const RankedVideo = Video.pick({
  id: true,
  title: true,
  channelTitle: true,
  publishedAt: true,
  thumbnailUrl: true,
  views: true,
}).extend({
  subscribers: Count,
  phraseInTitle: z.boolean(),
  /** The share of the phrase's words in the title and tags. */
  relevance: z.number().min(0).max(1),
});
export type RankedVideo = z.infer<typeof RankedVideo>;

/** What a search showed. Scores are derived from it, so a new channel size re-ranks with no request. */
export const Evidence = z.object({
  totalResults: z.number().nonnegative(),
  top: z.array(RankedVideo),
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

/** Where and how phrases were searched. */
export const SearchScope = z.object({ source: DataSource, locale: SearchLocale });
export type SearchScope = z.infer<typeof SearchScope>;

export const KeywordRun = SearchScope.extend({
  seed: z.string(),
  /** The seed's own row comes first. */
  rows: z.array(KeywordRow),
  /** False until the expansions have been chosen. */
  expanded: z.boolean(),
  /** Why they could not be. */
  expansionProblem: FailureKind.optional(),
  modelFailed: z.boolean(),
  moreIdeas: z.array(Idea),
});
export type KeywordRun = z.infer<typeof KeywordRun>;

export const ShortlistItem = SearchScope.extend({ row: KeywordRow, starredAt: Timestamp });
export type ShortlistItem = z.infer<typeof ShortlistItem>;

export const RecentSeed = SearchScope.extend({
  seed: z.string(),
  entryKey: z.string(),
  ranAt: Timestamp,
  /** The phrase count and model that it was run with: with others, the same seed is a new run. */
  recipe: z.string(),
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

export function hasPhrase({ rows }: KeywordRun, phrase: string): boolean {
  return rows.some((row) => phraseKey(row.phrase) === phraseKey(phrase));
}

/** What completing a run has left to do. Both its stated cost and its work come from this. */
export function workLeft(run: KeywordRun, retryModel: boolean): { phrases: string[]; expands: boolean } {
  const expands = !run.expanded || (retryModel && run.modelFailed);
  // Variations that the model is about to replace are not worth a search.
  const wanted = run.rows.filter((row) => needsScoring(row) && !(expands && row.origin === 'variation'));
  return { phrases: wanted.map((row) => row.phrase), expands };
}
