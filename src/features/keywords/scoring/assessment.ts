import type { Evidence, Placing } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { isPresent } from '@/utils/collections';
import { median } from '@/utils/numbers';

import { airedPlaces, FAIR_FROM, GOOD_FROM, opportunityOf } from './opportunity';
import { competitionOf, volumeOf } from './specFigures';
import { verdictOf } from './verdict';

export type Grade = 'Good' | 'Fair' | 'Poor' | 'Unknown';

export interface Scores {
  opportunity: number | null;
  grade: Grade;
  verdict: string;
  monthlyViews: number | null;
  volume: number | null;
  competition: number;
  /** The median size of the other channels that rank. */
  rivalSize: number | null;
  mine?: Placing;
}

function gradeOf(score: number | null): Grade {
  if (score === null) return 'Unknown';
  if (score >= GOOD_FROM) return 'Good';
  return score >= FAIR_FROM ? 'Fair' : 'Poor';
}

/** The top ten still tell, for a channel that was given after the rest of the page had gone. */
function myPlacing({ top, mine }: Evidence, { channelId }: Creator): Placing | undefined {
  if (mine && mine.channelId === channelId) return mine;
  const video = top.filter(isPresent).find((other) => other.channelId === channelId);
  return video && { channelId: video.channelId, videoId: video.id, place: top.indexOf(video) + 1 };
}

export function scoresOf(evidence: Evidence, creator: Creator): Scores {
  const aired = airedPlaces(evidence, creator);
  const opportunity = opportunityOf(aired, evidence.onTopic);
  const rivals = aired.filter(({ video }) => video.channelId !== creator.channelId);
  return {
    opportunity: opportunity.score,
    grade: gradeOf(opportunity.score),
    verdict: verdictOf({ evidence, creator, aired, opportunity }),
    monthlyViews: opportunity.monthlyViews,
    volume: volumeOf(evidence.top),
    competition: competitionOf(evidence.totalResults),
    rivalSize: median(rivals.map(({ video }) => video.subscribers).filter(isPresent)),
    mine: myPlacing(evidence, creator),
  };
}
