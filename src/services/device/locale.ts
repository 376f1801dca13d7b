import { getLocales } from 'expo-localization';

import { nearestLocale } from '@/domain/locales';
import type { SearchLocale } from '@/domain/video';

export function deviceLocale(): SearchLocale {
  const [{ languageTag, regionCode }] = getLocales();
  return nearestLocale(languageTag, regionCode);
}
