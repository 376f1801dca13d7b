import { FAILURES } from '@/domain/model/failure';
import type { Idea, KeywordRow } from '@/domain/model/keywordRun';
import type { ColorRole } from '@/theme/palettes';
import { dotted } from '@/utils/format';

import type { Scores } from '../scoring/assessment';
import { FAIR_FROM, GOOD_FROM } from '../scoring/opportunity';
import { type Band, bandOf } from '../scoring/specFigures';

export const ESTIMATES_NOTE = 'Scores are this app’s estimates. Videos are from YouTube.';

export const ORIGINS: Record<Idea['origin'], string> = {
  seed: 'Your seed',
  model: 'From your model',
  videos: 'From top videos',
  variation: 'Variation',
  typed: 'Added by you',
};

export const BAND_COLORS: Record<Band, ColorRole> = { Low: 'bad', Med: 'accentText', High: 'good' };

export function gradeOf(opportunity: number | null): { word: string; color: ColorRole } {
  if (opportunity === null) return { word: 'Unknown', color: 'softInk' };
  if (opportunity >= GOOD_FROM) return { word: 'Good', color: 'good' };
  return opportunity >= FAIR_FROM ? { word: 'Fair', color: 'accentText' } : { word: 'Poor', color: 'bad' };
}

/** A row's sentence: its verdict, or why it has none. */
export function sentenceFor({ problem }: KeywordRow, scores: Scores | null, isScoring = false): string {
  if (scores) return scores.verdict;
  if (isScoring) return 'Looking at its top videos';
  return problem ? FAILURES[problem].brief : 'The run ended before its turn';
}

export function figuresInWords(scores: Scores | null): string {
  if (!scores) return 'not scored';
  const { opportunity, volume, competition } = scores;
  return dotted(
    `opportunity ${opportunity ?? 'unknown'}`,
    volume === null ? 'volume unknown' : `volume ${volume} (${bandOf(volume)})`,
    `competition ${competition}`,
  );
}
