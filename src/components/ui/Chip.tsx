import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { themedStyles, usePalette } from '@/theme/useTheme';

import type { Action } from './Button';
import { Touchable } from './Touchable';
import { Text } from './Text';

const TICK = 'M2 7.5l3.2 3.2L12 3.5';
const PLUS = 'M7 2.5v9M2.5 7h9';

interface Props extends Action {
  role?: 'button' | 'checkbox' | 'radio';
  checked?: boolean;
  /** A small figure after the label, and the words that are spoken for it. */
  badge?: { text: string; spoken: string };
}

export function Chip({ label, onPress, testID, role = 'button', checked, badge }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={badge && `${label}, ${badge.spoken}`}
      testID={testID}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        {/* Both marks are one width, so that a tap never reflows the chips. */}
        {role === 'checkbox' && (
          <Svg aria-hidden width={13} height={13} viewBox="0 0 14 14">
            <Path
              d={checked ? TICK : PLUS}
              stroke={checked ? colors.accentText : colors.softInk}
              strokeWidth={1.7}
              fill="none"
            />
          </Svg>
        )}
        <Text color={checked === false ? 'softInk' : 'ink'} style={styles.label}>
          {label}
        </Text>
        {badge && <Text voice="measure">{badge.text}</Text>}
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactElement[];
}): ReactElement {
  return (
    <View role={role} aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accentEdge, backgroundColor: colors.accentWash },
  label: { flexShrink: 1, fontSize: 14 },
}));
