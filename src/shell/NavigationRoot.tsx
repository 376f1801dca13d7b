import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { type ReactElement, use, useEffect, useState } from 'react';

import { MAX_INPUT_LENGTH } from '@/domain/input/inputs';
import { PATHS } from '@/navigation/paths';
import type { TabParams } from '@/navigation/routes';
import { sharing } from '@/services/device/sharing';
import { useServices } from '@/store/hooks';
import { SchemeContext, usePalette } from '@/theme/useTheme';

import { Navigator } from './Navigator';

const linking: LinkingOptions<TabParams> = {
  prefixes: [createURL('/')],
  // A share announces itself with this address; its text is read separately.
  filter: (url) => !url.includes('://expo-sharing'),
  config: { initialRouteName: 'Tools', screens: PATHS },
};

/** After a crash, `startAtHome` keeps the link that led to it from being followed again. */
export function NavigationRoot({ startAtHome }: { startAtHome: boolean }): ReactElement {
  const navigation = useNavigationContainerRef<TabParams>();
  const [isReady, setReady] = useState(false);
  const { tickets } = useServices();
  const colors = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: use(SchemeContext) === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentText,
      background: colors.page,
      card: colors.raised,
      text: colors.ink,
      border: colors.line,
    },
  };

  // A share that launched the app waits with the system until storage and navigation are ready for it.
  useEffect(() => {
    if (!isReady) return;
    return sharing.receive((text) => {
      const params = { q: text.slice(0, MAX_INPUT_LENGTH + 1), ticket: tickets.issue() };
      navigation.navigate('Tools', { screen: 'extract', params, initial: false });
    });
  }, [isReady, navigation, tickets]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startAtHome ? { routes: [{ name: 'Tools' }] } : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Navigator />
    </NavigationContainer>
  );
}
