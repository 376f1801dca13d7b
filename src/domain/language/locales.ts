import { listOf } from '@/utils/collections';

import type { SearchLocale } from '../model/video';

export interface NamedCode {
  code: string;
  name: string;
}

function table(text: string): NamedCode[] {
  return listOf(text).map((row) => ({
    code: row.slice(0, row.indexOf(' ')),
    name: row.slice(row.indexOf(' ') + 1),
  }));
}

/** Regions that YouTube searches by. Spelled out because Hermes has no Intl.DisplayNames. */
export const REGIONS = table(`DZ Algeria, AR Argentina, AU Australia, AT Austria, AZ Azerbaijan, BH Bahrain,
  BD Bangladesh, BY Belarus, BE Belgium, BO Bolivia, BA Bosnia and Herzegovina, BR Brazil, BG Bulgaria, KH Cambodia,
  CA Canada, CL Chile, CO Colombia, CR Costa Rica, HR Croatia, CY Cyprus, CZ Czechia, DK Denmark,
  DO Dominican Republic, EC Ecuador, EG Egypt, SV El Salvador, EE Estonia, FI Finland, FR France, GE Georgia,
  DE Germany, GH Ghana, GR Greece, GT Guatemala, HN Honduras, HK Hong Kong, HU Hungary, IS Iceland, IN India,
  ID Indonesia, IQ Iraq, IE Ireland, IL Israel, IT Italy, JM Jamaica, JP Japan, JO Jordan, KZ Kazakhstan, KE Kenya,
  KW Kuwait, LA Laos, LV Latvia, LB Lebanon, LY Libya, LT Lithuania, LU Luxembourg, MY Malaysia, MT Malta, MX Mexico,
  ME Montenegro, MA Morocco, NP Nepal, NL Netherlands, NZ New Zealand, NI Nicaragua, NG Nigeria, MK North Macedonia,
  NO Norway, OM Oman, PK Pakistan, PA Panama, PY Paraguay, PE Peru, PH Philippines, PL Poland, PT Portugal,
  PR Puerto Rico, QA Qatar, RO Romania, RU Russia, SA Saudi Arabia, SN Senegal, RS Serbia, SG Singapore, SK Slovakia,
  SI Slovenia, ZA South Africa, KR South Korea, ES Spain, LK Sri Lanka, SE Sweden, CH Switzerland, TW Taiwan,
  TZ Tanzania, TH Thailand, TN Tunisia, TR Türkiye, UG Uganda, UA Ukraine, AE United Arab Emirates,
  GB United Kingdom, US United States, UY Uruguay, VE Venezuela, VN Vietnam, YE Yemen, ZW Zimbabwe`);

export const LANGUAGES = table(`ar Arabic, bn Bengali, bg Bulgarian, ca Catalan, zh-Hans Chinese (Simplified),
  zh-Hant Chinese (Traditional), hr Croatian, cs Czech, da Danish, nl Dutch, en English, tl Filipino, fi Finnish,
  fr French, de German, el Greek, he Hebrew, hi Hindi, hu Hungarian, id Indonesian, it Italian, ja Japanese,
  ko Korean, ms Malay, mr Marathi, no Norwegian, fa Persian, pl Polish, pt Portuguese, ro Romanian, ru Russian,
  sr Serbian, sk Slovak, es Spanish, sw Swahili, sv Swedish, ta Tamil, te Telugu, th Thai, tr Turkish, uk Ukrainian,
  ur Urdu, vi Vietnamese`);

const LANGUAGE_ALIASES: Record<string, string> = { nb: 'no', nn: 'no', fil: 'tl', iw: 'he', in: 'id' };

export function nameOf(codes: readonly NamedCode[], wanted: string): string {
  return codes.find(({ code }) => code === wanted)?.name ?? wanted;
}

/** The nearest locale that YouTube takes to a device's, such as "pt-BR" or "zh-Hant-TW". */
export function nearestLocale(languageTag: string, regionCode: string | null): SearchLocale {
  const [base = ''] = languageTag.split('-');
  const chinese = /-(Hant|TW|HK)/.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
  const language = base === 'zh' ? chinese : (LANGUAGE_ALIASES[base] ?? base);
  return {
    region: REGIONS.find(({ code }) => code === regionCode)?.code ?? 'US',
    language: LANGUAGES.find(({ code }) => code === language)?.code ?? 'en',
  };
}
