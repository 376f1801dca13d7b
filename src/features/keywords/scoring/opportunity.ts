import type { Evidence, RankedVideo } from '@/domain/model/keywordRun';
import { clamp, mean, sum } from '@/utils/numbers';
import { DAY_MS } from '@/utils/time';

import { knownViews, TOP_PLACES } from './specFigures';

/** Median views. Between them, each tenfold rise adds the same. */
export const NO_DEMAND = 100;
export const FULL_DEMAND = 3_000_000;
export const SMALL_CHANNEL = 100_000;
const REACH_MULTIPLE = 10;
const TWO_YEARS_MS = 730.5 * DAY_MS;

/** How far each weakness opens up a place. All three make it fully open. */
export const OPENINGS = { withinReach: 0.6, old: 0.2, untitled: 0.2 };
export type Opening = keyof typeof OPENINGS;

/** The share of its demand that a phrase keeps with no room at all. */
export const WITHOUT_ROOM = 0.2;
/** Shares of the phrase's words in the top titles and tags. */
export const NO_FIT = 0.5;
export const FULL_FIT = 0.9;

/** Below this share of the phrase's words, the results are about something else. */
export const ON_TOPIC = 0.6;
export const GOOD_FROM = 50;
export const FAIR_FROM = 30;

export interface Opportunity {
  /** 0 to 100, or null when too many view counts are hidden to tell. */
  score: number | null;
  medianViews: number;
  relevance: number;
  /** The score's three factors, each from 0 to 1. */
  demand: number;
  room: number;
  fit: number;
}

export function isWithinReach(subscribers: number | null, channelSize: number | null): boolean {
  if (subscribers === null) return false;
  return channelSize === null ? subscribers < SMALL_CHANNEL : subscribers <= channelSize * REACH_MULTIPLE;
}

export function openingsOf(video: RankedVideo, measuredAt: string, channelSize: number | null): Opening[] {
  const found: Record<Opening, boolean> = {
    withinReach: isWithinReach(video.subscribers, channelSize),
    old: Date.parse(measuredAt) - Date.parse(video.publishedAt) > TWO_YEARS_MS,
    untitled: !video.phraseInTitle,
  };
  return (Object.keys(OPENINGS) as Opening[]).filter((opening) => found[opening]);
}

/** A rule of thumb, not a prediction. Whatever is unknown counts against the phrase. */
export function opportunityOf({ top, measuredAt }: Evidence, channelSize: number | null): Opportunity {
  // The third of five places is their median, with a hidden count or an empty place taken as the lowest.
  const median = knownViews(top)[2];
  const medianViews = median ?? 0;
  const demand = clamp(Math.log10(medianViews / NO_DEMAND) / Math.log10(FULL_DEMAND / NO_DEMAND), 0, 1);

  const openness = top.map((video) =>
    sum(openingsOf(video, measuredAt, channelSize).map((kind) => OPENINGS[kind])),
  );
  const room = sum(openness) / TOP_PLACES;

  const relevance = top.length > 0 ? mean(top.map((video) => video.relevance)) : 0;
  const fit = clamp((relevance - NO_FIT) / (FULL_FIT - NO_FIT), 0, 1);

  const isUnknown = median === undefined && top.length > 2;
  const score = isUnknown
    ? null
    : Math.round(100 * demand * (WITHOUT_ROOM + (1 - WITHOUT_ROOM) * room) * fit);
  return { score, medianViews, relevance, demand, room, fit };
}
