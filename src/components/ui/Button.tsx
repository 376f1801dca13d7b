import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { RADIUS, TARGET } from '@/theme/measures';
import type { ColorRole } from '@/theme/palettes';
import { usePalette } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text } from './Text';

const EDGE = 4;

const KINDS = {
  primary: { face: 'accent', outline: 'accent', edge: 'accentEdge', text: 'onAccent' },
  secondary: { face: 'card', outline: 'line', edge: 'line', text: 'ink' },
  danger: { face: 'card', outline: 'line', edge: 'line', text: 'bad' },
  disabled: { face: 'well', outline: 'line', edge: 'line', text: 'softInk' },
} satisfies Record<string, Record<string, ColorRole>>;

export interface Action {
  label: string;
  onPress(): void;
  testID?: string;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** The label is only spoken. */
  iconOnly?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

/** Sinks onto a darker edge when pressed. */
export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, testID, kind = 'primary', icon, iconOnly, grow, disabled, busy } = props;
  const colors = usePalette();
  const look = KINDS[disabled ? 'disabled' : kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      testID={testID}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.slot, grow && styles.grow]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[look.edge] }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: colors[look.face], borderColor: colors[look.outline] },
              pressed && styles.sunk,
            ]}
          >
            {busy ? (
              <ActivityIndicator aria-hidden size={18} color={colors[look.text]} />
            ) : (
              icon && <Icon name={icon} size={18} color={look.text} />
            )}
            {!iconOnly && (
              <Text voice="control" color={look.text} centered style={styles.label}>
                {label}
              </Text>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

export function TextButton({
  label,
  onPress,
  testID,
  role = 'button',
}: Action & { role?: 'button' | 'link' }): ReactElement {
  return (
    <Touchable role={role} testID={testID} onPress={() => onPress()} style={styles.textButton}>
      <Text voice="control" color="accentText" centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorRole;
  /** On a round well, as in a header. */
  round?: boolean;
}

export function IconButton({ label, onPress, testID, icon, color, round }: IconButtonProps): ReactElement {
  const colors = usePalette();
  return (
    <Touchable
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      style={[styles.iconButton, round && { backgroundColor: colors.well }]}
    >
      <Icon name={icon} color={color ?? (round ? 'ink' : 'softInk')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: EDGE, maxWidth: '100%' },
  grow: { flexGrow: 1, minWidth: '25%' },
  edge: { ...StyleSheet.absoluteFill, top: EDGE, borderRadius: RADIUS.field },
  face: {
    minHeight: TARGET,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  sunk: { transform: [{ translateY: EDGE - 1 }] },
  label: { flexShrink: 1 },
  textButton: { maxWidth: '100%' },
  iconButton: { alignItems: 'center', borderRadius: TARGET / 2 },
});
