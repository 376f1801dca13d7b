import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, type ReactElement, useCallback } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useMoves } from '@/navigation/hooks';
import type { HistoryItem } from '@/services/storage/historyStore';
import { GUTTER } from '@/theme/measures';

import { HistoryRow } from './HistoryRow';
import type { HistoryActions } from './useHistory';

/** A scroll that ends once the list has no size reports the top, for which the list would draw the wrong rows. */
function Scroller({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...rest}
      scrollEventThrottle={1}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

export function HistoryRows({
  items,
  actions,
}: {
  items: HistoryItem[];
  actions: HistoryActions;
}): ReactElement {
  const moves = useMoves();
  const open = useCallback((entry: string) => moves.open('historyEntry', { entry }), [moves]);
  // A browser gives a covered screen no size. Awake, the list would find every row flat, draw them all and lose its place.
  const isAsleep = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isAsleep ? 'hidden' : 'visible'}>
      <GestureHandlerRootView>
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          renderItem={({ item }) => (
            <HistoryRow item={item} onOpen={open} onPin={actions.pin} onDelete={actions.remove} />
          )}
          renderScrollComponent={Scroller}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: GUTTER }}
        />
      </GestureHandlerRootView>
    </Activity>
  );
}
