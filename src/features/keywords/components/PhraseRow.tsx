import { memo, type ReactElement } from 'react';

import { CardRow } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { KeywordRow } from '@/domain/model/keywordRun';
import type { DataSource, SearchLocale } from '@/domain/model/video';
import { useAppSelector } from '@/store/hooks';
import { dotted } from '@/utils/format';

import { type Scores, scoresOf } from '../scoring/assessment';
import { ScoreRing } from './ScoreRing';
import { bandOf } from '../scoring/specFigures';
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
  if (!scores) return <Text voice="measure">{isScoring ? 'Scoring…' : 'Not scored'}</Text>;
  const { volume, competition } = scores;
  const band = volume === null ? null : bandOf(volume);
  return (
    <Text voice="measure">
      {'Volume '}
      <Text voice="measure" color={band ? BAND_COLORS[band] : 'softInk'}>
        {band ? `${band} ` : 'unknown'}
      </Text>
      {volume !== null && (
        <Text voice="measure" testID="keyword-volume">
          {volume}
        </Text>
      )}
      {' · Competition\u00A0'}
      <Text voice="measure" testID="keyword-competition">
        {competition}
      </Text>
    </Text>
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
        <Text voice="name" testID="keyword-phrase">
          {row.phrase}
        </Text>
        <Figures scores={scores} isScoring={isScoring} />
        <Text voice="note">{sentence}</Text>
        <Text voice="measure">{dotted(scores && gradeOf(scores.opportunity).word, origin)}</Text>
      </Column>
    </CardRow>
  );
});
