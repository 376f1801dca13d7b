import { getLocales } from 'expo-localization';

import { nearestLocale } from '@/domain/language/locales';
import type { SearchLocale } from '@/domain/model/video';

export function deviceLocale(): SearchLocale {
  const [{ languageTag, regionCode }] = getLocales();
  return nearestLocale(languageTag, regionCode);
}
