import type { ReactElement } from 'react';

import { Ring } from '@/components/ui/gauges';

import type { Scores } from '../scoring/assessment';
import { gradeOf } from './wording';

export function ScoreRing({ scores, size }: { scores: Scores | null; size?: number }): ReactElement {
  const score = scores?.opportunity ?? null;
  const { word, color } = gradeOf(score);
  const label = score === null ? 'Opportunity unknown' : `Opportunity ${score} of 100: ${word}`;
  return <Ring testID="keyword-opportunity" score={score} color={color} label={label} size={size} />;
}
