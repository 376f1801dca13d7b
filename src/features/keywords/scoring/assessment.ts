import type { KeywordRow } from '@/domain/model/keywordRun';

import { opportunityOf } from './opportunity';
import { competitionOf, volumeOf } from './specFigures';
import { verdictOf } from './verdict';

export interface Scores {
  opportunity: number | null;
  volume: number | null;
  competition: number;
  verdict: string;
}

/** Null for a row that has not been scored. */
export function scoresOf({ evidence }: KeywordRow, channelSize: number | null): Scores | null {
  if (!evidence) return null;
  const opportunity = opportunityOf(evidence, channelSize);
  return {
    opportunity: opportunity.score,
    volume: volumeOf(evidence.top),
    competition: competitionOf(evidence.totalResults),
    verdict: verdictOf(evidence, opportunity, channelSize),
  };
}
