import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, Platform, StyleSheet, useColorScheme, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { COLUMN_WIDTH } from '@/theme/measures';
import { PALETTES } from '@/theme/palettes';
import { ReducedMotionContext, useSystemReducedMotion } from '@/theme/useReducedMotion';
import { SchemeContext } from '@/theme/useTheme';

/** Applies the theme, to the system's own parts too, and keeps the app to one centred column. */
export function ThemedFrame({ children }: { children: ReactNode }): ReactElement {
  const choice = useAppSelector((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { page } = PALETTES[scheme];
  const isMotionReduced = useSystemReducedMotion();

  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(page);
  }, [choice, page]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View testID={`theme-${scheme}`} style={[styles.window, { backgroundColor: page }]}>
        <View style={styles.column}>
          <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
