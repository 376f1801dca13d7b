import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { Sheet } from '@/components/sheet/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { needsScoring, type ScopedRow } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import { selectCreators } from '@/store/selectors';
import { dateAndTime, dotted, exactCost } from '@/utils/format';

import { ScoreRing } from '../components/ScoreRing';
import { StarButton } from '../components/StarButton';
import { useScores } from '../components/useScores';
import { ESTIMATES_NOTE, originInWords, sentenceFor } from '../components/wording';
import { useFromRuns } from '../run/useRuns';
import { PhraseActions } from './PhraseActions';
import { ScoreGuide } from './ScoreGuide';
import { SpecFigureTiles } from './SpecFigureTiles';
import { TopTen } from './TopTen';

interface Props {
  item: ScopedRow;
  isScoring: boolean;
  onScore(): void;
  onClose(): void;
}

export function PhraseSheet({ item, isScoring, onScore, onClose }: Props): ReactElement {
  const { row, source, locale } = item;
  const { phrase, evidence } = row;
  const sample = source === 'sample';
  const creator = useAppSelector(selectCreators)[source];
  const scores = useScores(evidence, source);
  const body = useRef<ScrollView>(null);
  const cost = useFromRuns((runs) => runs.costToScore([item]));

  return (
    <Sheet
      title={phrase}
      subtitle={sentenceFor(row, scores, isScoring)}
      leading={<ScoreRing scores={scores} size={54} />}
      trailing={<StarButton row={row} scope={{ source, locale }} />}
      footer={<PhraseActions row={row} source={source} locale={locale} scores={scores} onLeave={onClose} />}
      bodyRef={body}
      onClose={onClose}
    >
      {needsScoring(row) && !isScoring && (
        <Button
          testID="score-phrase"
          kind="secondary"
          label={dotted('Score this phrase', exactCost(cost))}
          onPress={onScore}
        />
      )}
      {sample && <Text voice="note">Sample data: these videos are invented, not from YouTube.</Text>}
      {!!evidence?.top.length && <TopTen evidence={evidence} creator={creator} sample={sample} />}
      {evidence && scores && <SpecFigureTiles evidence={evidence} scores={scores} />}
      {!!evidence?.top.length && (
        <ScoreGuide evidence={evidence} creator={creator} onShown={() => body.current?.scrollToEnd()} />
      )}
      <Text voice="measure">
        {dotted(originInWords(row), locale.region, evidence && dateAndTime(evidence.measuredAt))}
      </Text>
      {!sample && <Text voice="note">{ESTIMATES_NOTE}</Text>}
    </Sheet>
  );
}
