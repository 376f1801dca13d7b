import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/palettes';
import { type Voice, VOICES } from '@/theme/typography';
import { usePalette } from '@/theme/useTheme';

interface Props extends TextProps {
  voice?: Voice;
  color?: ColorRole;
  centered?: boolean;
}

export function Type({ voice = 'body', color, centered, style, ...rest }: Props): ReactElement {
  const colors = usePalette();
  const role = color ?? (voice === 'note' || voice === 'measure' ? 'softInk' : 'ink');
  // Right-to-left text keeps its direction but lines up with its neighbours.
  return (
    <Text
      {...rest}
      style={[VOICES[voice], { color: colors[role], textAlign: centered ? 'center' : 'left' }, style]}
    />
  );
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Type voice="measure" color="accentText" role="heading" aria-level={2} style={{ letterSpacing: 1.4 }}>
      {children}
    </Type>
  );
}
