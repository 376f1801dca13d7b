import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { FailureNotice } from '@/components/screen/failures';
import { Page, Pinned, Row } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { SampleNotice } from '@/components/tool/ResultFrame';
import { Screen } from '@/components/screen/Screen';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useCopyAndShare } from '@/components/tool/useCopyAndShare';
import { failureKindOf } from '@/domain/model/failure';
import { manualCheckWait, type TrackedItem } from '@/domain/model/tracking';
import { useMoves } from '@/navigation/hooks';
import type { StackParams } from '@/navigation/routes';
import { useAppDispatch, useAppSelector, useNow } from '@/store/hooks';
import { selectTrackedItems } from '@/store/selectors';
import { itemDeleted } from '@/store/slices/tracker';
import { clockTime, counted, dotted } from '@/utils/format';

import { AlertSwitch } from './AlertSwitch';
import { checkNow } from './checks';
import { ItemSummary, RESULTS_VARY, spokenSummary } from './ItemSummary';
import { RankChart } from './RankChart';

const TITLE = 'Tracked video';

function ItemDetail({ item }: { item: TrackedItem }): ReactElement {
  const dispatch = useAppDispatch();
  const moves = useMoves();
  const { copy, share } = useCopyAndShare(item.source === 'sample');
  const [isDeleting, setDeleting] = useState(false);
  const checking = useMutation({ mutationFn: () => dispatch(checkNow(item.id)) });
  const nextCheck = manualCheckWait(item, useNow());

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
        <Card testID="tracker-item">
          <ItemSummary item={item} />
        </Card>
        <Card>
          <SectionLabel>
            {dotted(counted(item.checks.length, 'check'), item.bestRank !== null && `Best #${item.bestRank}`)}
          </SectionLabel>
          <RankChart checks={item.checks} />
        </Card>
        <AlertSwitch item={item} />
        {item.source === 'live' && (
          <Text voice="note" centered>
            {RESULTS_VARY}
          </Text>
        )}
      </Page>
      <Pinned gap={6} style={{ paddingTop: 10 }}>
        {checking.error && <FailureNotice kind={failureKindOf(checking.error)} />}
        {nextCheck && (
          <Text voice="note">{`One manual check an hour. The next is at ${clockTime(nextCheck)}.`}</Text>
        )}
        <Row wrap gap={8}>
          <Button
            grow
            testID="tracker-check"
            icon="refresh"
            label="Check now"
            busy={checking.isPending}
            disabled={nextCheck !== null}
            onPress={checking.mutate}
          />
          <Button
            iconOnly
            kind="secondary"
            icon="copy-outline"
            label="Copy"
            onPress={() => copy(spokenSummary(item))}
          />
          <Button
            iconOnly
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
  const item = useAppSelector(selectTrackedItems).find(({ id }) => id === route.params?.id);
  if (item) return <ItemDetail item={item} />;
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
