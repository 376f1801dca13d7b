import type { RankedVideo } from '@/domain/model/keywordRun';
import { isPresent } from '@/utils/collections';
import { mean } from '@/utils/numbers';

const VOLUME_PLACES = 5;
/** YouTube's result count stops here, and so competition stops at 72. */
export const RESULT_CAP = 1_000_000;
const SKEW_RATIO = 3;

export type Band = 'Low' | 'Med' | 'High';
type Viewed = Pick<RankedVideo, 'views'> | null;

export function competitionOf(totalResults: number): number {
  return Math.min(100, Math.round(Math.log10(totalResults + 1) * 12));
}

/** Of the top five, highest first. */
export function knownViews(top: readonly Viewed[]): number[] {
  return top
    .slice(0, VOLUME_PLACES)
    .map((video) => video?.views)
    .filter(isPresent)
    .sort((a, b) => b - a);
}

/** Over the videos that show a count. With none, it is unknown. */
export function meanViews(top: readonly Viewed[]): number | null {
  const views = knownViews(top);
  return views.length > 0 ? mean(views) : null;
}

export function volumeOf(top: readonly Viewed[]): number | null {
  const average = meanViews(top);
  return average === null ? null : Math.round(average / 1000);
}

export function bandOf(volume: number): Band {
  if (volume < 100) return 'Low';
  return volume < 1000 ? 'Med' : 'High';
}

/** Whether one video makes the mean at least three times what the others average. */
export function isSkewed(top: readonly Viewed[]): boolean {
  const views = knownViews(top);
  return views.length > 1 && mean(views) > 0 && mean(views) >= SKEW_RATIO * mean(views.slice(1));
}
