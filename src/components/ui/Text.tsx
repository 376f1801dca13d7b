import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { type Voice, VOICES } from '@/theme/typography';
import { themedStyles } from '@/theme/useTheme';

interface Props extends TextProps {
  voice?: Voice;
  color?: ColorRole;
  centered?: boolean;
}

export function Text({ voice = 'body', color, centered, style, ...rest }: Props): ReactElement {
  const inks = useInks();
  const role = color ?? (['note', 'smallNote', 'measure'].includes(voice) ? 'softInk' : 'ink');

  return (
    <NativeText
      {...rest}
      style={[VOICES[voice], centered ? styles.centered : styles.aligned, inks[role], style]}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text voice="measure" color="accentText" role="heading" aria-level={2} style={{ letterSpacing: 1.4 }}>
      {children}
    </Text>
  );
}

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  // Right-to-left text keeps its direction but lines up with its neighbours.
  aligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
