import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PINNED_TEXT, RADIUS } from '@/theme/measures';
import { themedStyles } from '@/theme/useTheme';

import { Touchable } from './Touchable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spoken?: string; testID?: string }[];
  value: Value;
  /** Also called for a tap on the chosen segment. */
  onChoose(value: Value): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChoose,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.spoken}
          testID={option.testID}
          onPress={() => onChoose(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text
            {...PINNED_TEXT}
            voice="control"
            centered
            color={option.value === value ? 'ink' : 'softInk'}
            style={styles.text}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field, backgroundColor: colors.well },
  // A border in the track's colour insets the thumb while the whole height stays tappable.
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    borderWidth: 3,
    borderColor: colors.well,
    borderRadius: RADIUS.field,
  },
  chosen: { backgroundColor: colors.raised },
  text: { fontSize: 13 },
}));
