import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CardButton } from '@/components/Card';
import { Page, Pinned } from '@/components/layout';
import { Placard } from '@/components/Placard';
import { Screen } from '@/components/Screen';
import { Type } from '@/components/Type';
import { useMoves } from '@/navigation/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectSlotsInWords, selectTrackedItems } from '@/store/selectors';

import { ItemSummary, RESULTS_VARY, spokenSummary } from './ItemSummary';
import { OverdueNotice } from './OverdueNotice';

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
        <Type voice="measure">{slots}</Type>
      </Pinned>
      <Page>
        <OverdueNotice />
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
          <Placard
            icon="trending-up-outline"
            title="Nothing tracked yet"
            body="Add a video and a keyword, and its rank is checked once a day."
          />
        ) : (
          <Type voice="note" centered>
            {RESULTS_VARY}
          </Type>
        )}
      </Page>
    </Screen>
  );
}
