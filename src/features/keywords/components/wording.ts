import { withSafeBrackets } from '@/domain/input/phrase';
import { FAILURES } from '@/domain/model/failure';
import type { Idea, KeywordRow } from '@/domain/model/keywordRun';
import type { ColorRole } from '@/theme/palettes';
import { dotted } from '@/utils/format';

import type { Grade, Scores } from '../scoring/assessment';
import { type Band, bandOf } from '../scoring/specFigures';

export const ESTIMATES_NOTE = 'Scores are this app’s estimates. Videos are from YouTube.';

const ORIGINS: Record<Idea['origin'], string> = {
  seed: 'Your seed',
  model: 'From your model',
  videos: 'From top videos',
  variation: 'Variation',
  typed: 'Added by you',
};

export const BAND_COLORS: Record<Band, ColorRole> = { Low: 'bad', Med: 'accentText', High: 'good' };
export const GRADE_COLORS: Record<Grade, ColorRole> = {
  Good: 'good',
  Fair: 'accentText',
  Poor: 'bad',
  Unknown: 'softInk',
};

export function originInWords({ origin, support }: Idea): string {
  if (!support) return ORIGINS[origin];
  const whose = support.channels === 1 ? '1 channel’s' : `${support.channels} channels’`;
  const where = `${whose} ${support.usedIn === 'both' ? 'titles or tags' : support.usedIn}`;
  return origin === 'variation' ? `Variation, with words in ${where}` : `Found in ${where}`;
}

/** A row's sentence: its verdict, or why it has none. */
export function sentenceFor({ problem }: KeywordRow, scores: Scores | null, isScoring = false): string {
  if (scores)
    return problem && scores.opportunity === null ? 'Channel sizes could not be loaded' : scores.verdict;
  if (isScoring) return 'Looking at its top videos';
  return (problem && FAILURES[problem].brief) ?? 'Its top videos have not been read yet';
}

/** Ready to paste, one to a line. */
export function barePhrases(items: readonly { row: KeywordRow }[]): string {
  return withSafeBrackets(items.map(({ row }) => row.phrase).join('\n'));
}

export function figuresInWords(scores: Scores | null): string {
  if (!scores) return 'not scored';
  const { opportunity, grade, volume, competition } = scores;
  return dotted(
    opportunity === null ? 'opportunity unknown' : `opportunity ${opportunity} (${grade})`,
    volume === null ? 'volume unknown' : `volume ${volume} (${bandOf(volume)})`,
    `competition ${competition}`,
  );
}
