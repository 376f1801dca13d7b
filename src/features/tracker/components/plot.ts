import type { Rank } from '@/domain/model/tracking';
import { isPresent } from '@/utils/collections';

/** How much of the height the ranks take when the floor is needed for checks outside the top 100. */
const RANKED_SHARE = 0.6;

export interface Plot {
  points: { x: number; y: number; isRanked: boolean }[];
  /** SVG paths: the steps between two ranks, and those to, along or from the floor. */
  rankedPath: string;
  unrankedPath: string;
}

function depthOf(rank: Rank, ranks: readonly Rank[], height: number): number {
  if (rank === null) return height;
  const known = ranks.filter(isPresent);
  const [best, worst] = [Math.min(...known), Math.max(...known)];
  const room = ranks.includes(null) ? height * RANKED_SHARE : height;
  return worst > best ? (room * (rank - best)) / (worst - best) : room / 2;
}

/** Spreads the checks evenly across a box, with better ranks higher. */
export function plotRanks(ranks: readonly Rank[], width: number, height: number): Plot {
  const points = ranks.map((rank, index) => ({
    x: ranks.length > 1 ? (width * index) / (ranks.length - 1) : width / 2,
    y: depthOf(rank, ranks, height),
    isRanked: rank !== null,
  }));
  const pathOf = (isRanked: boolean): string =>
    points
      .map((to, index) => {
        const from = points[index - 1];
        return from && (from.isRanked && to.isRanked) === isRanked
          ? `M${from.x} ${from.y}L${to.x} ${to.y}`
          : '';
      })
      .join('');
  return { points, rankedPath: pathOf(true), unrankedPath: pathOf(false) };
}

/** Where the best rank, the worst and the floor lie, of those that a plot has. */
export function scaleOf(ranks: readonly Rank[], height: number): { rank: Rank; y: number }[] {
  const known = ranks.filter(isPresent);
  return [...new Set([Math.min(...known), Math.max(...known), null])]
    .filter((rank) => ranks.includes(rank))
    .map((rank) => ({ rank, y: depthOf(rank, ranks, height) }));
}
