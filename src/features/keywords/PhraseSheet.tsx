import type { ReactElement } from 'react';

import { Button, TextButton } from '@/components/Button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Type } from '@/components/Type';
import { useTakeAway } from '@/components/useTakeAway';
import { seedInput } from '@/domain/inputs';
import type { KeywordRow, SearchScope } from '@/domain/keywordRun';
import { useMoves } from '@/navigation/hooks';
import type { HandOffRoute } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { dateAndTime, dotted } from '@/utils/format';

import { scoresOf } from './assessment';
import { costInWords } from './CostLine';
import { EvidenceView } from './EvidenceView';
import { useSeedCost } from './runCost';
import { ScoreGuide } from './ScoreGuide';
import { ScoreRing } from './ScoreRing';
import { StarButton } from './StarButton';
import { ESTIMATES_NOTE, ORIGINS, sentenceFor } from './wording';

interface Props {
  row: KeywordRow;
  scope: SearchScope;
  isOpen?: boolean;
  onClose(): void;
}

const BODY_HEIGHT = 490;

function Provenance({ row: { origin, evidence }, scope }: Pick<Props, 'row' | 'scope'>): ReactElement {
  return (
    <Type voice="measure">
      {dotted(ORIGINS[origin], scope.locale.region, evidence && dateAndTime(evidence.measuredAt))}
    </Type>
  );
}

function ExploreButton({ phrase, onPress }: { phrase: string; onPress(): void }): ReactElement {
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  const cost = useSeedCost(phrase);
  return (
    <TextButton
      testID="explore"
      label={dotted('Explore this phrase', isLive && costInWords(cost))}
      onPress={onPress}
    />
  );
}

export function PhraseSheet({ row, scope, isOpen, onClose }: Props): ReactElement {
  const { phrase, evidence } = row;
  const moves = useMoves();
  const sample = scope.source === 'sample';
  const { copy } = useTakeAway(sample);
  const channelSize = useAppSelector((state) => state.settings.channelSize);

  const scores = scoresOf(row, channelSize);

  const closingThen = (act: () => void) => (): void => {
    onClose();
    act();
  };
  const to = (route: HandOffRoute): (() => void) =>
    closingThen(() => moves.handOff(route, phrase, scope.locale));

  const footer = (
    <>
      <Row wrap gap={8}>
        <Button grow testID="send-to-tags" icon="pricetags-outline" label="Get tags" onPress={to('tags')} />
        <Button
          grow
          testID="send-to-tracker"
          kind="secondary"
          icon="trending-up-outline"
          label="Track rank"
          onPress={to('trackerAdd')}
        />
      </Row>
      <Row wrap gap={0} style={{ justifyContent: 'space-around', columnGap: 16 }}>
        <TextButton label="Titles" onPress={to('titles')} />
        <TextButton label="Description" onPress={to('description')} />
        <TextButton label="Copy" onPress={closingThen(() => copy(phrase))} />
        {row.origin !== 'seed' && seedInput.safeParse(phrase).success && (
          <ExploreButton phrase={phrase} onPress={closingThen(() => moves.handOff('keywords', phrase))} />
        )}
      </Row>
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={phrase}
      subtitle={sentenceFor(row, scores)}
      leading={<ScoreRing scores={scores} size={54} />}
      trailing={<StarButton row={row} scope={scope} />}
      footer={footer}
      bodyHeight={evidence?.top.length ? BODY_HEIGHT : undefined}
      onClose={onClose}
    >
      {evidence && scores && (
        <EvidenceView evidence={evidence} scores={scores} channelSize={channelSize} sample={sample} />
      )}
      {evidence && row.problem && (
        <Notice message="Channel sizes could not be loaded, so the score may be too low." />
      )}
      <Provenance row={row} scope={scope} />
      <Type voice="note">
        {sample ? 'Sample data: these videos are invented, not from YouTube.' : ESTIMATES_NOTE}
      </Type>
      {evidence && <ScoreGuide evidence={evidence} channelSize={channelSize} />}
    </Sheet>
  );
}
