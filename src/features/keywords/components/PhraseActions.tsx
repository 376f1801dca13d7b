import { memo, type ReactElement } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { MAX_SEED_LENGTH } from '@/domain/input/inputs';
import type { KeywordRow } from '@/domain/model/keywordRun';
import type { HandOffRoute } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { dotted } from '@/utils/format';

import { costInWords, useSeedCost } from '../run/runCost';

export type PhraseAction = HandOffRoute | 'copy';

interface Props {
  row: KeywordRow;
  onAct(action: PhraseAction): void;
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

export const PhraseActions = memo(function PhraseActions({ row, onAct }: Props): ReactElement {
  return (
    <>
      <Row wrap gap={8}>
        <Button
          grow
          testID="send-to-tags"
          icon="pricetags-outline"
          label="Get tags"
          onPress={() => onAct('tags')}
        />
        <Button
          grow
          testID="send-to-tracker"
          kind="secondary"
          icon="trending-up-outline"
          label="Track rank"
          onPress={() => onAct('trackerAdd')}
        />
      </Row>
      <Row wrap gap={0} style={{ justifyContent: 'space-around', columnGap: 16 }}>
        <TextButton label="Titles" onPress={() => onAct('titles')} />
        <TextButton label="Description" onPress={() => onAct('description')} />
        <TextButton label="Copy" onPress={() => onAct('copy')} />
        {row.origin !== 'seed' && row.phrase.length <= MAX_SEED_LENGTH && (
          <ExploreButton phrase={row.phrase} onPress={() => onAct('keywords')} />
        )}
      </Row>
    </>
  );
});
