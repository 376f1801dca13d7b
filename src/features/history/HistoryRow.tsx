import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TOOLS } from '@/features/tools/catalog';
import type { HistoryItem } from '@/services/storage/historyStore';
import { GAP, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';
import { dateAndTime, dotted } from '@/utils/format';

interface Props {
  item: HistoryItem;
  onOpen(key: string): void;
  onPin(key: string, pinned: boolean): void;
  onDelete(key: string): void;
}

export const HistoryRow = memo(function HistoryRow({ item, onOpen, onPin, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { key, title, pinned } = item;
  const tool = TOOLS[item.tool];
  const kind = dotted(tool.name, item.detail, item.sample && 'Sample', pinned && 'Pinned');
  const date = dateAndTime(item.createdAt);
  // In a browser, the release that ends a swipe is also a click.
  const isSwiping = useRef(false);

  const behind = (): ReactElement => (
    <View aria-hidden style={styles.behind}>
      <Text voice="control" color="bad">
        Delete
      </Text>
    </View>
  );

  return (
    // The list recycles rows, and the key keeps one entry's swipe from passing to the next.
    <Swipeable
      key={key}
      containerStyle={styles.spacing}
      renderRightActions={behind}
      rightThreshold={90}
      onSwipeableOpenStartDrag={() => void (isSwiping.current = true)}
      onSwipeableClose={() => void (isSwiping.current = false)}
      onSwipeableOpen={() => onDelete(key)}
    >
      <CardRow
        testID="history-row"
        featured={pinned}
        aria-label={`${title}. ${kind}. ${date}`}
        onPress={() => isSwiping.current || onOpen(key)}
        actions={
          <Row gap={0}>
            <IconButton
              testID="history-pin"
              icon={pinned ? 'bookmark' : 'bookmark-outline'}
              color={pinned ? 'accentText' : 'softInk'}
              label={`${pinned ? 'Unpin' : 'Pin'} ${title}`}
              onPress={() => onPin(key, !pinned)}
            />
            <IconButton
              testID="history-delete"
              icon="trash-outline"
              label={`Delete ${title}`}
              onPress={() => onDelete(key)}
            />
          </Row>
        }
      >
        <IconTile name={tool.icon} />
        <Column fill gap={1}>
          <Text voice="name" numberOfLines={2}>
            {title}
          </Text>
          <Text voice="note">{kind}</Text>
          <Text voice="measure">{date}</Text>
        </Column>
      </CardRow>
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  spacing: { marginBottom: GAP },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 22,
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
}));
