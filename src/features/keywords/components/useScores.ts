import { useMemo } from 'react';

import type { Evidence } from '@/domain/model/keywordRun';
import type { DataSource } from '@/domain/model/video';
import { useAppSelector } from '@/store/hooks';
import { selectCreators } from '@/store/selectors';

import { type Scores, scoresOf } from '../scoring/assessment';

/** Null for a row that has not been scored. */
export function useScores(evidence: Evidence | null, source: DataSource): Scores | null {
  const creator = useAppSelector(selectCreators)[source];
  return useMemo(() => evidence && scoresOf(evidence, creator), [evidence, creator]);
}
