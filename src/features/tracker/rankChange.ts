import { type Rank, RANK_DEPTH, type TrackedItem } from '@/domain/model/tracking';

export const UNRANKED = `Not in the top ${RANK_DEPTH}`;

export interface Movement {
  /** "▲8", "▼3", "New" or "Out". */
  mark: string;
  spoken: string;
  isGain: boolean;
}

function movement(from: Rank, to: Rank): Movement | null {
  if (from === to) return null;
  if (from === null) return { mark: '▲ New', spoken: `entered the top ${RANK_DEPTH}`, isGain: true };
  if (to === null) return { mark: '▼ Out', spoken: `left the top ${RANK_DEPTH}`, isGain: false };
  const places = Math.abs(from - to);
  return to < from
    ? { mark: `▲${places}`, spoken: `up ${places}`, isGain: true }
    : { mark: `▼${places}`, spoken: `down ${places}`, isGain: false };
}

export function lastMovement({ checks, missingAt }: TrackedItem): Movement | null {
  const [before, latest] = checks.slice(-2);
  return before && latest && !missingAt ? movement(before.rank, latest.rank) : null;
}

/** What to tell the creator about a new rank, or null if it is no news. */
export function alertText(before: TrackedItem, rank: Rank, threshold: number): string | null {
  const { alertsOn, checks, lastRank } = before;
  const move = movement(lastRank, rank);
  if (!alertsOn || checks.length === 0 || !move) return null;
  if (rank === null) return `Left the top ${RANK_DEPTH} (was ${lastRank})`;
  if (lastRank === null) return `${rank} (${move.spoken})`;
  return Math.abs(lastRank - rank) >= threshold ? `${rank} (${move.mark})` : null;
}
