import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { scopedKey, type ScopedRow } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import { selectTrackedItems } from '@/store/selectors';
import { TARGET } from '@/theme/measures';
import { dotted } from '@/utils/format';

import { ScoreRing } from '../components/ScoreRing';
import { StarButton } from '../components/StarButton';
import { useScores } from '../components/useScores';
import { figuresInWords, GRADE_COLORS, originInWords, sentenceFor } from '../components/wording';
import type { Scores } from '../scoring/assessment';
import { bandOf } from '../scoring/specFigures';

export const ROW_GAP = 6;
/** In characters. Beyond it, smaller type keeps most phrases to one line. */
const LONG_PHRASE = 28;

interface Props extends ScopedRow {
  testID: string;
  featured?: boolean;
  isScoring: boolean;
  keepsHeight?: boolean;
  /** A phrase with mostly the same top ten. */
  twin?: string;
  footnote?: string;
  onOpen(scopedKey: string): void;
}

/** One element before and after scoring: a browser drops a click whose target was replaced. */
function Figures({ scores, isScoring }: { scores: Scores | null; isScoring: boolean }): ReactElement {
  if (!scores) return <Text voice="measure">{isScoring ? 'Scoring…' : 'Not scored'}</Text>;
  const { grade, volume, competition } = scores;
  return (
    <Text voice="measure">
      <Text voice="measure" color={GRADE_COLORS[grade]}>
        {grade}
      </Text>
      {volume === null ? ' · Vol –' : ` · Vol ${bandOf(volume)}\u00A0`}
      {volume !== null && (
        <Text voice="measure" testID="keyword-volume">
          {volume}
        </Text>
      )}
      {' · Comp\u00A0'}
      <Text voice="measure" testID="keyword-competition">
        {competition}
      </Text>
    </Text>
  );
}

export const PhraseRow = memo(function PhraseRow(props: Props): ReactElement {
  const { row, testID, featured, isScoring, keepsHeight, twin, footnote, onOpen } = props;
  const key = scopedKey(props, row.phrase);
  const scores = useScores(row.evidence, props.source);
  const isTracked = useAppSelector((state) =>
    selectTrackedItems(state).some((item) => scopedKey(item, item.keyword) === key),
  );
  const sentence = sentenceFor(row, scores, isScoring);
  const myRank = scores?.mine && `#${scores.mine.place}`;
  const marks = dotted(isTracked && 'Tracked', footnote);
  const overlap = twin && `Mostly the same videos as “${twin}”`;
  const spoken = [
    row.phrase,
    figuresInWords(scores),
    sentence,
    myRank && `You rank ${myRank}`,
    marks,
    overlap,
  ];
  return (
    <CardRow
      keepsHeight={keepsHeight}
      testID={testID}
      featured={featured}
      aria-label={[...spoken, originInWords(row)].filter(Boolean).join('. ')}
      onPress={() => onOpen(key)}
      style={styles.tight}
      actions={
        <View style={styles.corner}>
          <StarButton row={row} scope={props} />
        </View>
      }
    >
      <Column fill gap={1}>
        <Row style={styles.besideStar}>
          <ScoreRing scores={scores} size={36} />
          <Column fill gap={0}>
            <Text voice={row.phrase.length > LONG_PHRASE ? 'smallName' : 'name'} testID="keyword-phrase">
              {row.phrase}
            </Text>
            <Figures scores={scores} isScoring={isScoring} />
          </Column>
        </Row>
        <Text voice="smallNote" color="ink">
          {sentence}
        </Text>
        {!!overlap && (
          <Text voice="smallNote" numberOfLines={1}>
            {overlap}
          </Text>
        )}
        {!!(myRank || marks) && (
          <Text voice="measure" color={myRank || isTracked ? 'accentText' : 'softInk'}>
            {myRank && 'You rank '}
            {myRank && (
              <Text voice="measure" color="accentText" testID="keyword-my-rank">
                {myRank}
              </Text>
            )}
            {myRank && marks ? ` · ${marks}` : marks}
          </Text>
        )}
      </Column>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  tight: { paddingVertical: 8, paddingLeft: 10, paddingRight: 6 },
  corner: { position: 'absolute', top: 3, right: 0 },
  besideStar: { marginRight: TARGET - 12, marginBottom: 1 },
});
