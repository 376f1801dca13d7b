import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { env } from '@/config/env';
import { nearestLocale } from '@/domain/locales';
import { createHouseAds } from '@/features/ads/houseAds';
import { notifier } from '@/services/device/notifier';
import { vault } from '@/services/device/vault';
import { type App, createApp } from '@/store/createApp';

let started: Promise<App> | undefined;

/** The one app that the screens and the background task share. */
export function startApp(): Promise<App> {
  const [{ languageTag, regionCode }] = getLocales();
  return (started ??= createApp({
    env,
    storage: AsyncStorage,
    vault,
    notifier,
    ads: createHouseAds(),
    deviceLocale: nearestLocale(languageTag, regionCode),
  }));
}
