import type { ReactElement } from 'react';

import { Ring } from '@/components/ui/gauges';

import type { Scores } from '../scoring/assessment';
import { GRADE_COLORS } from './wording';

export function ScoreRing({ scores, size }: { scores: Scores | null; size: number }): ReactElement {
  const { opportunity: score = null, grade = 'Unknown' } = scores ?? {};
  const label = score === null ? 'Opportunity unknown' : `Opportunity ${score} of 100: ${grade}`;
  return (
    <Ring testID="keyword-opportunity" score={score} color={GRADE_COLORS[grade]} label={label} size={size} />
  );
}
