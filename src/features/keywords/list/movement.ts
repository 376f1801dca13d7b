import type { ShortlistItem } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { dotted } from '@/utils/format';

import { type Scores, scoresOf } from '../scoring/assessment';

const FIGURES: [string, (scores: Scores) => number | null][] = [
  ['Opportunity', (scores) => scores.opportunity],
  ['Vol', (scores) => scores.volume],
  ['Comp', (scores) => scores.competition],
];

/** What changed at a phrase's last scoring. Both sides are judged for today's channel, so only YouTube's changes show. */
export function movementOf({ row, previous }: ShortlistItem, creator: Creator): string | undefined {
  if (!previous || !row.evidence) return undefined;
  const [before, now] = [scoresOf(previous, creator), scoresOf(row.evidence, creator)];
  const moves = FIGURES.map(([name, figureOf]) => {
    const [from, to] = [figureOf(before), figureOf(now)];
    if (from === to) return null;
    if (from === null || to === null) return `${name} was ${from ?? 'unknown'}`;
    return `${name}\u00A0${to > from ? '▲' : '▼'}${Math.abs(to - from)}`;
  });
  return dotted(...moves) || 'No change';
}
