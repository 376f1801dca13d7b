import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { RankCheck } from '@/domain/model/tracking';
import { PINNED_TEXT } from '@/theme/measures';
import { VOICES } from '@/theme/typography';
import { usePalette } from '@/theme/useTheme';
import { isPresent } from '@/utils/collections';
import { counted, shortDate } from '@/utils/format';

import { plotRanks, scaleOf } from './plot';
import { UNRANKED } from '../rankChange';

const INSET = 4;
const SPARKLINE_CHECKS = 14;
const CHART_HEIGHT = 150;

interface Props {
  checks: readonly RankCheck[];
}

function Line({
  checks,
  width,
  height,
  testID,
}: Props & { width: number; height: number; testID: string }): ReactElement {
  const colors = usePalette();
  const ranks = checks.map(({ rank }) => rank);
  const { points, rankedPath, unrankedPath } = plotRanks(ranks, width - 2 * INSET, height - 2 * INSET);
  const latest = ranks.slice(-SPARKLINE_CHECKS).map((rank) => rank ?? 'unranked');
  return (
    <View
      accessible
      role="img"
      testID={testID}
      aria-label={`Rank over ${counted(checks.length, 'check')}, ending ${latest.join(', ')}`}
    >
      <Svg width={width} height={height}>
        <G transform={`translate(${INSET} ${INSET})`}>
          <Path d={rankedPath} stroke={colors.accentText} strokeWidth={1.8} strokeLinecap="round" />
          <Path d={unrankedPath} stroke={colors.bad} strokeWidth={1.4} strokeDasharray="3 2" />
          {points.map(({ x, y, isRanked }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={width / points.length < 8 ? 1.4 : 2.4}
              fill={isRanked ? colors.accentText : colors.bad}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

export function Sparkline({ checks }: Props): ReactElement {
  return <Line testID="sparkline" checks={checks.slice(-SPARKLINE_CHECKS)} width={64} height={26} />;
}

export function RankChart({ checks }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = scaleOf(
    checks.map(({ rank }) => rank),
    CHART_HEIGHT - 2 * INSET,
  );
  if (scale.every(({ rank }) => rank === null))
    return <Text voice="note">{`${UNRANKED} at any check so far.`}</Text>;
  const dates = [
    ...new Set([checks[0], checks.at(-1)].filter(isPresent).map(({ checkedAt }) => shortDate(checkedAt))),
  ];
  return (
    <Column gap={4}>
      <Row gap={6}>
        <View style={styles.scale}>
          {scale.map(({ rank, y }) => (
            <Text key={rank} voice="measure" {...PINNED_TEXT} style={[styles.mark, { top: INSET + y }]}>
              {rank === null ? 'Out' : `#${rank}`}
            </Text>
          ))}
        </View>
        <Column fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && <Line testID="rank-chart" checks={checks} width={width} height={CHART_HEIGHT} />}
        </Column>
      </Row>
      <Row spread>
        {dates.map((date) => (
          <Text key={date} voice="measure">
            {date}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { width: 32, height: CHART_HEIGHT },
  mark: { position: 'absolute', marginTop: -VOICES.measure.lineHeight / 2 },
});
