import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { env } from '@/config/env';
import { createHouseAds } from '@/features/ads/houseAds';
import type { Ads } from '@/services/ads';
import { notifier } from '@/services/device/notifier';
import { vault } from '@/services/device/vault';
import { AppRoot } from '@/shell/AppRoot';
import { type App, createApp } from '@/shell/createApp';

import { AndroidStorage } from './AndroidStorage';

interface Options {
  /** The link that launches the app, after the scheme. */
  path?: string;
  rows?: Record<string, string>;
  /** Passing an earlier app's restarts it. */
  storage?: AndroidStorage;
  ads?: Ads;
}

/** The whole app on its sample library, from a cold start. */
export async function renderPhoneApp({
  path,
  rows = {},
  storage = new AndroidStorage(Object.entries(rows)),
  ads = createHouseAds(),
}: Options = {}): Promise<App> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === undefined ? null : `videoseo://${path}`);
  const app = await createApp({
    env: { ...env, videoApiKey: '', modelUrl: '' },
    storage,
    vault,
    notifier,
    ads,
    deviceLocale: { region: 'US', language: 'en' },
  });
  render(<AppRoot app={app} />);
  await screen.findByTestId('tab-tools');
  return app;
}
