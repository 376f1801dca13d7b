import { nearestLocale } from '@/domain/locales';
import type { SearchLocale } from '@/domain/video';

/** expo-localization would also work out number formats here, which slows start-up. */
export function deviceLocale(): SearchLocale {
  return nearestLocale(navigator.language, /-([A-Z]{2})\b/.exec(navigator.language)?.[1] ?? null);
}
