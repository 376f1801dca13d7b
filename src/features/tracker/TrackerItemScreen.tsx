import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { Page, Pinned, Row } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { SampleNotice } from '@/components/tool/ResultFrame';
import { Screen } from '@/components/screen/Screen';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import type { TrackedItem } from '@/domain/model/tracking';
import { useMoves } from '@/navigation/hooks';
import type { StackParams } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { itemDeleted } from '@/store/slices/tracker';
import { counted, dotted } from '@/utils/format';

import { selectItem } from './checks';
import { AlertSwitch } from './components/AlertSwitch';
import { CheckNow } from './components/CheckNow';
import { HoldUps } from './components/HoldUps';
import { ItemSummary, RESULTS_VARY, spokenSummary } from './components/ItemSummary';
import { RankChart } from './components/RankChart';
import { VideoLine } from './components/VideoLine';

const TITLE = 'Tracked video';

function Rivals({ item: { rivals, missingAt } }: { item: TrackedItem }): ReactElement | null {
  if (!rivals?.length || missingAt) return null;
  return (
    <Card>
      <SectionLabel>Just above it</SectionLabel>
      {rivals.map((rival) => (
        <VideoLine
          key={rival.id}
          testID="tracker-rival"
          video={rival}
          facts={dotted(`#${rival.rank}`, rival.channelTitle)}
        />
      ))}
    </Card>
  );
}

function ItemDetail({ item }: { item: TrackedItem }): ReactElement {
  const dispatch = useAppDispatch();
  const moves = useMoves();
  const { copy, share } = useCopyAndShare(item.source === 'sample');
  const [isDeleting, setDeleting] = useState(false);

  function remove(): void {
    moves.back();
    dispatch(itemDeleted(item.id));
  }

  return (
    <Screen
      title={TITLE}
      action={
        <IconButton
          round
          testID="tracker-delete"
          icon="trash-outline"
          label="Delete"
          onPress={() => setDeleting(true)}
        />
      }
    >
      <Page>
        {item.source === 'sample' && <SampleNotice />}
        <HoldUps items={[item]} />
        <Card testID="tracker-item">
          <ItemSummary whole item={item} />
          <CheckNow item={item} />
        </Card>
        <Card>
          <SectionLabel>
            {dotted(counted(item.checks.length, 'check'), item.bestRank !== null && `Best #${item.bestRank}`)}
          </SectionLabel>
          <RankChart checks={item.checks} />
        </Card>
        <AlertSwitch item={item} />
        <Rivals item={item} />
        {item.source === 'live' && (
          <Text voice="note" centered>
            {RESULTS_VARY}
          </Text>
        )}
      </Page>
      <Pinned style={{ paddingTop: 10 }}>
        <Row wrap gap={8}>
          <Button
            grow
            kind="secondary"
            icon="copy-outline"
            label="Copy"
            onPress={() => copy(spokenSummary(item))}
          />
          <Button
            grow
            kind="secondary"
            icon="share-outline"
            label="Share"
            onPress={() => share(spokenSummary(item))}
          />
        </Row>
      </Pinned>
      {isDeleting && (
        <ConfirmSheet
          danger
          title="Stop tracking this video?"
          message={`Its ${counted(item.checks.length, 'check')} for “${item.keyword}” will be deleted, and its slot freed.`}
          confirm={{ label: 'Delete', onPress: remove }}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function TrackerItemScreen({
  route,
}: NativeStackScreenProps<StackParams, 'trackerItem'>): ReactElement {
  const item = useAppSelector((state) => selectItem(state, route.params?.id));
  if (item) return <ItemDetail key={item.id} item={item} />;
  return (
    <Screen title={TITLE}>
      <StateMessage
        icon="trending-up-outline"
        title="No longer tracked"
        body="This item was deleted. The Tracker tab has the rest."
      />
    </Screen>
  );
}
