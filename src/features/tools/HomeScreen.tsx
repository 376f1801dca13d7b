import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CardButton } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Page, Row } from '@/components/ui/layout';
import { ConsentLine, DISCLAIMER } from '@/components/screen/legal';
import { Screen } from '@/components/screen/Screen';
import { Text } from '@/components/ui/Text';
import { useMoves } from '@/navigation/hooks';
import { useAppSelector } from '@/store/hooks';
import { selectSlotsInWords } from '@/store/selectors';
import { useTextRoom } from '@/theme/useTextRoom';

import { TOOLS } from './catalog';

const ROOM_FOR_TWO_TILES = 280;
const ALL = Object.values(TOOLS);

function Caption({ name, blurb }: { name: string; blurb: string }): ReactElement {
  return (
    <Column gap={0} style={styles.caption}>
      <Text voice="name">{name}</Text>
      <Text voice="note">{blurb}</Text>
    </Column>
  );
}

export function HomeScreen(): ReactElement {
  const moves = useMoves();
  const isOneColumn = useTextRoom() < ROOM_FOR_TWO_TILES;
  const slots = useAppSelector(selectSlotsInWords);
  return (
    <Screen root eyebrow="Video SEO Toolkit" title="Tools">
      <Page>
        {ALL.map((tool) => tool.HomeCard && <tool.HomeCard key={tool.id} tool={tool} />)}
        <Row wrap style={styles.grid}>
          {ALL.filter((tool) => !tool.HomeCard).map(({ id, name, blurb, icon }) => (
            <CardButton
              key={id}
              testID={`open-${id}`}
              aria-label={`${name}. ${blurb}`}
              style={[styles.tile, isOneColumn && styles.wholeWidth]}
              onPress={() => moves.open(id)}
            >
              <IconTile name={icon} />
              <Caption name={name} blurb={blurb} />
            </CardButton>
          ))}
        </Row>
        <CardButton
          testID="open-tracker"
          aria-label={`Rank Tracker. ${slots}`}
          onPress={() => moves.toTab('Tracker')}
        >
          <Row gap={12}>
            <IconTile name="trending-up-outline" />
            <Caption name="Rank Tracker" blurb={slots} />
          </Row>
        </CardButton>
        <Text voice="note" centered>
          {DISCLAIMER}
        </Text>
        <ConsentLine />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: '45%', justifyContent: 'flex-start', gap: 8 },
  wholeWidth: { flexBasis: '100%' },
  caption: { flexShrink: 1 },
});
