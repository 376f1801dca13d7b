import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { RankCheck } from '@/domain/model/tracking';
import { usePalette } from '@/theme/useTheme';
import { isPresent } from '@/utils/collections';
import { counted, shortDate } from '@/utils/format';

import { plotRanks } from './plot';
import { UNRANKED } from './rankChange';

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
  const color = usePalette().accentText;
  const ranks = checks.map(({ rank }) => rank);
  const { points, path } = plotRanks(ranks, width - 2 * INSET, height - 2 * INSET);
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
          <Path d={path} stroke={color} strokeWidth={1.8} strokeLinejoin="round" fill="none" />
          {points.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={points.length > 30 ? 1.6 : 2.4} fill={color} />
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
  const ranks = checks.map(({ rank }) => rank).filter(isPresent);
  if (ranks.length === 0) return <Text voice="note">{`${UNRANKED} at any check so far.`}</Text>;
  const scale = [...new Set([Math.min(...ranks), Math.max(...ranks)])];
  const dates = [
    ...new Set([checks[0], checks.at(-1)].filter(isPresent).map(({ checkedAt }) => shortDate(checkedAt))),
  ];
  return (
    <Column gap={4}>
      <Row gap={6}>
        <Column
          style={{ height: CHART_HEIGHT, justifyContent: scale.length > 1 ? 'space-between' : 'center' }}
        >
          {scale.map((rank) => (
            <Text key={rank} voice="measure">{`#${rank}`}</Text>
          ))}
        </Column>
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
