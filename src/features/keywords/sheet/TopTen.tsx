import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Bar } from '@/components/ui/gauges';
import { Column, Row } from '@/components/ui/layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { watchUrl } from '@/domain/input/links';
import type { Evidence } from '@/domain/model/keywordRun';
import type { Creator } from '@/domain/model/settings';
import { TARGET } from '@/theme/measures';
import type { ColorRole } from '@/theme/palettes';
import { compactCount, compactNumber, dotted, shortAge } from '@/utils/format';

import { type Place, placeOf, type Standing } from '../scoring/opportunity';

/** Each tenfold rise adds the same, so that one viral video does not flatten the rest. */
const BAR_SCALE = { from: 10, to: 1_000_000 };

const LOOKS: Record<Standing, { color: ColorRole; mark?: string }> = {
  mine: { color: 'accentText' },
  inReach: { color: 'good', mark: 'In reach' },
  large: { color: 'ink' },
  sizeHidden: { color: 'ink' },
  otherFormat: { color: 'softInk' },
  unaired: { color: 'softInk', mark: 'Unaired' },
};

interface Props {
  evidence: Evidence;
  creator: Creator;
  sample: boolean;
}

function TopVideo({ place, evidence, creator, sample }: Props & { place: Place }): ReactElement {
  const { video, standing, monthlyViews } = place;
  const { color, mark } = LOOKS[standing];
  const marks = dotted(
    video.channelId === creator.channelId && 'Yours',
    video.kind === 'short' ? 'Short' : standing === 'otherFormat' && 'Long',
    mark,
  );
  const size = video.subscribers === null ? 'subs hidden' : compactCount(video.subscribers, 'sub');
  const views = monthlyViews === null ? 'views hidden' : `${compactNumber(monthlyViews)}/mo`;
  const facts =
    standing === 'unaired' ? size : dotted(views, size, shortAge(video.publishedAt, evidence.measuredAt));
  const { from, to } = BAR_SCALE;

  const content = (
    <Row gap={8}>
      <Thumbnail videoId={video.id} url={video.thumbnailUrl} width={52} />
      <Column fill gap={1}>
        <Row gap={6}>
          <Text voice="smallName" numberOfLines={1} style={styles.fill}>
            {video.title}
          </Text>
          <Text voice="measure" color={color}>
            {marks}
          </Text>
        </Row>
        <Row gap={6}>
          <View aria-hidden style={[styles.bar, standing === 'otherFormat' && styles.faint]}>
            <Bar
              label={views}
              color={color}
              share={Math.log((monthlyViews ?? 0) / from) / Math.log(to / from)}
            />
          </View>
          <Text voice="measure" style={styles.facts}>
            {facts}
          </Text>
        </Row>
      </Column>
    </Row>
  );
  // An invented video has no page on YouTube.
  if (sample) return <Column fill>{content}</Column>;
  return (
    <Touchable
      role="link"
      testID="top-video"
      aria-label={`${video.title}, by ${video.channelTitle}. ${dotted(facts, marks)}. Opens on YouTube`}
      onPress={() => void Linking.openURL(watchUrl(video.id))}
      style={styles.fill}
    >
      {content}
    </Touchable>
  );
}

/** Who ranks now, as a bar for each video's views a month. */
export function TopTen(props: Props): ReactElement {
  const { evidence, creator } = props;
  return (
    <Column gap={0}>
      <SectionLabel>{`Top ${evidence.top.length} · views a month`}</SectionLabel>
      {evidence.top.map((video, index) => (
        <Row key={index} gap={4} style={styles.place}>
          <Text voice="measure" style={styles.number}>
            {index + 1}
          </Text>
          {video ? (
            <TopVideo {...props} place={placeOf(video, evidence.measuredAt, creator)} />
          ) : (
            <Text voice="note">This video could not be read</Text>
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: TARGET },
  number: { minWidth: 16 },
  fill: { flex: 1 },
  bar: { flex: 1, minWidth: 28 },
  // As wide as the longest facts, so that every bar has the same length.
  facts: { width: 186, flexShrink: 1 },
  faint: { opacity: 0.35 },
});
