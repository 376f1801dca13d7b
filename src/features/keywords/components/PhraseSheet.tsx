import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import type { KeywordRow, SearchScope } from '@/domain/model/keywordRun';
import { useMoves } from '@/navigation/hooks';
import { useAppSelector } from '@/store/hooks';
import { dateAndTime, dotted } from '@/utils/format';

import { scoresOf } from '../scoring/assessment';
import { EvidenceView } from './EvidenceView';
import { type PhraseAction, PhraseActions } from './PhraseActions';
import { ScoreGuide } from './ScoreGuide';
import { ScoreRing } from './ScoreRing';
import { StarButton } from './StarButton';
import { ESTIMATES_NOTE, ORIGINS, sentenceFor } from './wording';

interface Props {
  row: KeywordRow;
  scope: SearchScope;
  isScoring?: boolean;
  onClose(): void;
}

function Provenance({ row: { origin, evidence }, scope }: Pick<Props, 'row' | 'scope'>): ReactElement {
  return (
    <Text voice="measure">
      {dotted(ORIGINS[origin], scope.locale.region, evidence && dateAndTime(evidence.measuredAt))}
    </Text>
  );
}

export function PhraseSheet({ row, scope, isScoring, onClose }: Props): ReactElement {
  const { phrase, evidence } = row;
  const moves = useMoves();
  const sample = scope.source === 'sample';
  const { copy } = useCopyAndShare(sample);
  const channelSize = useAppSelector((state) => state.settings.channelSize);
  const scores = scoresOf(row, channelSize);

  const act = useLatestCallback((action: PhraseAction) => {
    onClose();
    if (action === 'copy') copy(phrase);
    // A new run takes today's options, as its stated cost does.
    else moves.handOff(action, phrase, action === 'keywords' ? undefined : scope.locale);
  });

  return (
    <Sheet
      title={phrase}
      subtitle={sentenceFor(row, scores, isScoring)}
      leading={<ScoreRing scores={scores} size={54} />}
      trailing={<StarButton row={row} scope={scope} />}
      footer={<PhraseActions row={row} onAct={act} />}
      onClose={onClose}
    >
      {evidence && scores && (
        <EvidenceView evidence={evidence} scores={scores} channelSize={channelSize} sample={sample} />
      )}
      {evidence && row.problem && (
        <Notice message="Channel sizes could not be loaded, so the score may be too low." />
      )}
      <Provenance row={row} scope={scope} />
      <Text voice="note">
        {sample ? 'Sample data: these videos are invented, not from YouTube.' : ESTIMATES_NOTE}
      </Text>
      {evidence && <ScoreGuide evidence={evidence} channelSize={channelSize} />}
    </Sheet>
  );
}
