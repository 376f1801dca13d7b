import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { type ReactElement, use, useState } from 'react';

import { Layer } from '@/components/sheet/Layer';
import { PATHS } from '@/navigation/paths';
import type { TabParams } from '@/navigation/routes';
import { SchemeContext, usePalette } from '@/theme/useTheme';

import { Navigator } from './Navigator';
import { useArrivals } from './useArrivals';

/** Clears the tab bar and the Copy and Share buttons above it. */
const TOAST_LIFT = 132;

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

  useArrivals(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      initialState={startAtHome ? { routes: [{ name: 'Tools' }] } : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Layer toastLift={TOAST_LIFT}>
        <Navigator />
      </Layer>
    </NavigationContainer>
  );
}
