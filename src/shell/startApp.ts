import AsyncStorage from '@react-native-async-storage/async-storage';

import { env } from '@/config/env';

import { createHouseAds } from '@/features/ads/houseAds';
import { deviceLocale } from '@/services/device/locale';
import { notifier } from '@/services/device/notifier';
import { vault } from '@/services/device/vault';
import { type App, createApp } from './createApp';
import { once } from '@/utils/once';

/** The one app that the screens and the background task share. */
export const startApp = once((): Promise<App> =>
  createApp({
    env,
    storage: AsyncStorage,
    vault,
    notifier,
    ads: createHouseAds(),
    deviceLocale: deviceLocale(),
  }),
);
