import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/useTheme';
import { clamp } from '@/utils/numbers';

import { Text } from './Text';

interface RingProps {
  /** Out of 100. Null shows a dash. */
  score: number | null;
  label: string;
  color: ColorRole;
  size?: number;
  testID?: string;
}

export function Ring({ score, label, color, size = 44, testID }: RingProps): ReactElement {
  const colors = usePalette();
  const width = size / 11;
  const radius = (size - width) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: width, fill: 'none' };
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.line} />
        {!!score && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            transform={`rotate(-90 ${size / 2} ${size / 2})`}
            strokeDasharray={[(length * score) / 100, length]}
          />
        )}
      </Svg>
      <Text
        testID={testID}
        voice="figure"
        allowFontScaling={false}
        style={{ fontSize: size / 3, lineHeight: size / 2 }}
      >
        {score ?? '–'}
      </Text>
    </View>
  );
}

const BAR_HEIGHT = 6;

export function Bar({
  share,
  label,
  color = 'accent',
}: {
  share: number;
  label: string;
  color?: ColorRole;
}): ReactElement {
  const colors = usePalette();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.line} />
        <Rect {...shape} width={`${percent}%`} fill={colors[color]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute' },
});
