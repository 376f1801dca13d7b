import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CardButton } from '@/components/ui/Card';
import { Page, Pinned } from '@/components/ui/layout';
import { StateMessage } from '@/components/ui/StateMessage';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/ui/Text';
import { useMoves } from '@/navigation/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectSlotsInWords, selectTrackedItems } from '@/store/selectors';

import { HoldUps } from './components/HoldUps';
import { ItemSummary, RESULTS_VARY, spokenSummary } from './components/ItemSummary';

export function TrackerListScreen(): ReactElement {
  const moves = useMoves();
  const items = useAppSelector(selectTrackedItems);
  const slots = useAppSelector(selectSlotsInWords);
  return (
    <Screen
      root
      title="Tracker"
      action={<Button testID="tracker-add" icon="add" label="Add" onPress={() => moves.open('trackerAdd')} />}
    >
      <Pinned>
        <Text voice="measure">{slots}</Text>
      </Pinned>
      <Page>
        <HoldUps items={items} />
        {items.map((item) => (
          <CardButton
            key={item.id}
            testID="tracker-item"
            aria-label={spokenSummary(item)}
            onPress={() => moves.open('trackerItem', { id: item.id })}
          >
            <ItemSummary item={item} />
          </CardButton>
        ))}
        {items.length === 0 ? (
          <StateMessage
            icon="trending-up-outline"
            title="Nothing tracked yet"
            body="Add a video and a keyword, and its rank is checked once a day."
          />
        ) : (
          <Text voice="note" centered>
            {RESULTS_VARY}
          </Text>
        )}
      </Page>
    </Screen>
  );
}
