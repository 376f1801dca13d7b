import type { Rank } from '@/domain/model/tracking';
import { isPresent } from '@/utils/collections';

export interface Plot {
  points: { x: number; y: number }[];
  /** An SVG path, broken wherever the video was outside the top 100. */
  path: string;
}

/** Spreads the checks evenly across a box, with better ranks higher. */
export function plotRanks(ranks: readonly Rank[], width: number, height: number): Plot {
  const known = ranks.filter(isPresent);
  const [best, worst] = [Math.min(...known), Math.max(...known)];
  const placed = ranks.map((rank, index) =>
    rank === null
      ? null
      : {
          x: ranks.length > 1 ? (width * index) / (ranks.length - 1) : width / 2,
          y: worst > best ? (height * (rank - best)) / (worst - best) : height / 2,
        },
  );
  const steps = placed.map((point, index) =>
    point ? `${placed[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : '',
  );
  return { points: placed.filter(isPresent), path: steps.join('') };
}
