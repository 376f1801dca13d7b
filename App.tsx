import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/shell/AppRoot';
import { startApp } from '@/shell/startApp';
import type { App as StartedApp } from '@/shell/createApp';
import { FONT_ASSETS } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Draws nothing until the saved theme is known, so that the wrong one never flashes. */
export function App(): ReactElement | null {
  const [app, setApp] = useState<StartedApp>();

  useEffect(() => {
    // If a font will not load, the system's stands in. A browser swaps fonts in as they arrive; a phone must wait.
    const fonts = loadAsync(FONT_ASSETS).catch(() => undefined);
    void Promise.all([startApp(), Platform.OS !== 'web' && fonts]).then(([started]) => setApp(started));
  }, []);

  useEffect(() => {
    if (app) SplashScreen.hide();
  }, [app]);

  return app ? <AppRoot app={app} /> : null;
}
