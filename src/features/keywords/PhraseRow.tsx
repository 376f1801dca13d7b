import { memo, type ReactElement } from 'react';

import { CardRow } from '@/components/Card';
import { Column } from '@/components/layout';
import { Type } from '@/components/Type';
import type { KeywordRow } from '@/domain/keywordRun';
import type { DataSource, SearchLocale } from '@/domain/video';
import { useAppSelector } from '@/store/hooks';
import { dotted } from '@/utils/format';

import { type Scores, scoresOf } from './assessment';
import { ScoreRing } from './ScoreRing';
import { bandOf } from './scoring';
import { StarButton } from './StarButton';
import { BAND_COLORS, figuresInWords, gradeOf, ORIGINS, sentenceFor } from './wording';

interface Props {
  row: KeywordRow;
  source: DataSource;
  locale: SearchLocale;
  testID: string;
  featured?: boolean;
  isScoring?: boolean;
  keepsHeight?: boolean;
  /** Takes the place of the phrase's origin. */
  footnote?: string;
  onOpen(phrase: string): void;
}

/** One element before and after scoring: a browser drops a click whose target was replaced. */
function Figures({ scores, isScoring }: { scores: Scores | null; isScoring?: boolean }): ReactElement {
  if (!scores) return <Type voice="measure">{isScoring ? 'Scoring…' : 'Not scored'}</Type>;
  const { volume, competition } = scores;
  const band = volume === null ? null : bandOf(volume);
  return (
    <Type voice="measure">
      {'Volume '}
      <Type voice="measure" color={band ? BAND_COLORS[band] : 'softInk'}>
        {band ? `${band} ` : 'unknown'}
      </Type>
      {volume !== null && (
        <Type voice="measure" testID="keyword-volume">
          {volume}
        </Type>
      )}
      {' · Competition\u00A0'}
      <Type voice="measure" testID="keyword-competition">
        {competition}
      </Type>
    </Type>
  );
}

/** It has the same four lines before and after scoring, so that rows keep their places as they fill in. */
export const PhraseRow = memo(function PhraseRow({
  row,
  source,
  locale,
  testID,
  featured,
  isScoring,
  keepsHeight,
  footnote,
  onOpen,
}: Props) {
  const scores = scoresOf(
    row,
    useAppSelector((state) => state.settings.channelSize),
  );
  const sentence = sentenceFor(row, scores, isScoring);
  const origin = footnote ?? ORIGINS[row.origin];
  return (
    <CardRow
      keepsHeight={keepsHeight}
      testID={testID}
      featured={featured}
      aria-label={`${row.phrase}. ${figuresInWords(scores)}. ${sentence}. ${origin}`}
      onPress={() => onOpen(row.phrase)}
      actions={<StarButton row={row} scope={{ source, locale }} />}
    >
      <ScoreRing scores={scores} />
      <Column fill gap={1}>
        <Type voice="name" testID="keyword-phrase">
          {row.phrase}
        </Type>
        <Figures scores={scores} isScoring={isScoring} />
        <Type voice="note">{sentence}</Type>
        <Type voice="measure">{dotted(scores && gradeOf(scores.opportunity).word, origin)}</Type>
      </Column>
    </CardRow>
  );
});
