import type { Evidence, RankedVideo } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { countWhere, isPresent, uniqueBy } from '@/utils/collections';
import { median } from '@/utils/numbers';
import { DAY_MS } from '@/utils/time';

const MONTH_MS = (365.25 / 12) * DAY_MS;

export const SMALL_CHANNEL = 100_000;
const REACH_MULTIPLE = 10;
/** A new channel is taken to be this large, as ten times nothing would leave no one within its reach. */
const SMALLEST_SIZE = 100;

/** The views a month that give half of full demand. */
export const HALF_DEMAND = 1000;
/** Views a month: ten a day. A place that earns less shows no room worth having. */
export const REAL_VIEWS = 300;
/** The share of its demand that a phrase keeps where only large channels rank. */
export const WITHOUT_ROOM = 0.2;
/** The share of the remaining room that each channel within reach opens. */
export const OPENED_BY_EACH = 0.25;

export const GOOD_FROM = 50;
export const FAIR_FROM = 30;

const FEWEST_VIDEOS = 3;
/** Search matches meaning, so only results that almost never share a word are about something else. */
const OFF_TOPIC_SHARE = 0.1;

/** What a ranking video is to this creator. The first two are out of their contest. */
export type Standing = 'unaired' | 'otherFormat' | 'mine' | 'inReach' | 'large' | 'sizeHidden';

/** Why a phrase is not scored by demand and room. */
export type Obstacle = 'tooFewVideos' | 'offTopic' | 'otherFormat' | 'viewsHidden' | 'sizesHidden';

export type Opportunity =
  | { obstacle: Obstacle; score: 0 | null; monthlyViews: number | null }
  | {
      obstacle?: undefined;
      /** 0 to 100: demand times room, each of which is from 0 to 1. */
      score: number;
      demand: number;
      room: number;
      /** The median, among videos of the creator's format. */
      monthlyViews: number;
      /** The best-placed video of each channel within reach that gets real views. */
      openings: Place[];
    };

export interface Place {
  video: RankedVideo;
  standing: Standing;
  monthlyViews: number | null;
}

export function largestInReach(channelSize: number | null): number {
  return channelSize === null ? SMALL_CHANNEL - 1 : Math.max(SMALLEST_SIZE, channelSize) * REACH_MULTIPLE;
}

function standingOf({ kind, channelId, subscribers }: RankedVideo, creator: Creator): Standing {
  if (kind === 'unaired') return 'unaired';
  if (kind !== null && kind !== creator.videoFormat) return 'otherFormat';
  if (channelId === creator.channelId) return 'mine';
  if (subscribers === null) return 'sizeHidden';
  return subscribers <= largestInReach(creator.channelSize) ? 'inReach' : 'large';
}

export function placeOf(video: RankedVideo, measuredAt: string, creator: Creator): Place {
  // A launch week is no guide to a month, so no video counts as younger than one.
  const months = Math.max(1, (Date.parse(measuredAt) - Date.parse(video.publishedAt)) / MONTH_MS);
  return {
    video,
    standing: standingOf(video, creator),
    monthlyViews: video.views === null || video.kind === 'unaired' ? null : video.views / months,
  };
}

/** The videos that could be read and have aired. */
export function airedPlaces({ top, measuredAt }: Evidence, creator: Creator): Place[] {
  return top
    .filter(isPresent)
    .map((video) => placeOf(video, measuredAt, creator))
    .filter(({ standing }) => standing !== 'unaired');
}

export function medianMonthlyViews(places: readonly Place[]): number | null {
  return median(places.map(({ monthlyViews }) => monthlyViews).filter(isPresent));
}

/** A rule of thumb, not a prediction. */
export function opportunityOf(aired: readonly Place[], onTopic: number): Opportunity {
  const contest = aired.filter(({ standing }) => standing !== 'otherFormat');
  const monthlyViews = medianMonthlyViews(contest);
  const isMostly = (test: (place: Place) => boolean): boolean =>
    countWhere(contest, test) > contest.length / 2;

  if (aired.length < FEWEST_VIDEOS) return { obstacle: 'tooFewVideos', score: null, monthlyViews };
  if (onTopic <= aired.length * OFF_TOPIC_SHARE) return { obstacle: 'offTopic', score: 0, monthlyViews };
  if (contest.length === 0) return { obstacle: 'otherFormat', score: 0, monthlyViews };
  if (monthlyViews === null || isMostly((place) => place.monthlyViews === null))
    return { obstacle: 'viewsHidden', score: null, monthlyViews: null };
  if (isMostly(({ standing }) => standing === 'sizeHidden'))
    return { obstacle: 'sizesHidden', score: null, monthlyViews };

  // A place that the creator already holds is room too.
  const openings = uniqueBy(
    contest.filter(
      (place) => ['inReach', 'mine'].includes(place.standing) && (place.monthlyViews ?? 0) >= REAL_VIEWS,
    ),
    ({ video }) => video.channelId,
  );
  const demand = monthlyViews / (monthlyViews + HALF_DEMAND);
  const room = 1 - (1 - WITHOUT_ROOM) * (1 - OPENED_BY_EACH) ** openings.length;
  return { score: Math.round(100 * demand * room), demand, room, monthlyViews, openings };
}
