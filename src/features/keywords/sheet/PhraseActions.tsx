import type { ReactElement } from 'react';

import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { Button, TextButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import type { ScopedRow } from '@/domain/model/keywordRun';
import { useMoves } from '@/navigation/hooks';
import type { HandOffParams, HandOffRoute } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useSearchCost } from '@/store/useSearchCost';
import { useTextRoom } from '@/theme/useTextRoom';
import { dotted, exactCost, highestCost } from '@/utils/format';

import { useRunInput } from '../components/useRunInput';
import { barePhrases } from '../components/wording';
import { asSeed, type RunRequest, textOf } from '../ideas/runRequest';
import { useFromRuns, useStartCost } from '../run/useRuns';
import type { Scores } from '../scoring/assessment';

const ROOM_FOR_ICONS = 375;

interface Props extends ScopedRow {
  scores: Scores | null;
  onLeave(): void;
}

function ExploreButton({ request, onPress }: { request: RunRequest; onPress(): void }): ReactElement {
  const cost = useStartCost(request);
  const stopsRun = useFromRuns((runs) => runs.wouldStopRun(request));
  return (
    <TextButton
      testID="explore"
      label={dotted('Explore', highestCost(cost), stopsRun && 'stops the current run')}
      onPress={onPress}
    />
  );
}

export function PhraseActions({ row, source, locale, scores, onLeave }: Props): ReactElement {
  const moves = useMoves();
  const hasRoom = useTextRoom() >= ROOM_FOR_ICONS;
  const { copy } = useCopyAndShare(source === 'sample');
  // Other tools run on today's data, which a saved row need not have come from.
  const sourceNow = useAppSelector((state) => state.session.source);
  const tagsCost = useSearchCost({ source: sourceNow, locale }, row.phrase);
  const exploration = useRunInput().safeParse(asSeed(row.phrase)).data;
  const research = source === sourceNow && {
    video: scores?.mine?.videoId,
    opportunity: scores?.opportunity ?? undefined,
  };

  function handOff(route: HandOffRoute, params: HandOffParams = locale, text = row.phrase): void {
    onLeave();
    moves.handOff(route, text, params);
  }

  return (
    <>
      <Row wrap gap={8}>
        <Button
          grow
          testID="send-to-tags"
          icon={hasRoom ? 'pricetags-outline' : undefined}
          label={dotted('Get tags', exactCost(tagsCost))}
          onPress={() => handOff('tags')}
        />
        <Button
          grow
          testID="send-to-tracker"
          kind="secondary"
          icon={hasRoom ? 'trending-up-outline' : undefined}
          label="Track rank"
          onPress={() => handOff('trackerAdd', { ...locale, ...research })}
        />
        <Button
          iconOnly
          kind="secondary"
          icon="copy-outline"
          label="Copy"
          onPress={() => copy(barePhrases([{ row }]))}
        />
      </Row>
      <Row wrap gap={0} style={{ justifyContent: 'space-around', columnGap: 4 }}>
        <TextButton label="Titles" onPress={() => handOff('titles')} />
        <TextButton label="Description" onPress={() => handOff('description')} />
        {row.origin !== 'seed' && exploration && (
          // A new run takes today's options, as its stated cost does.
          <ExploreButton request={exploration} onPress={() => handOff('keywords', {}, textOf(exploration))} />
        )}
      </Row>
    </>
  );
}
