import Papa from 'papaparse';

import { localDay } from '@/domain/model/quota';

import { sentenceFor } from '../components/wording';
import { bandOf } from '../scoring/specFigures';
import type { ListedPhrase } from './useListedPhrases';

/** Without it, Excel reads anything but Latin letters as noise. */
const BYTE_ORDER_MARK = '\uFEFF';

/** An unknown figure is an empty cell. */
export function toCsv(phrases: readonly ListedPhrase[]): string {
  const records = phrases.map(({ row, scores, locale, source, twin }) => {
    const { volume = null, monthlyViews = null } = scores ?? {};
    return {
      Phrase: row.phrase,
      Opportunity: scores?.opportunity,
      Grade: scores?.grade,
      Volume: volume,
      'Volume band': volume === null ? null : bandOf(volume),
      Competition: scores?.competition,
      'Views a month': monthlyViews && Math.round(monthlyViews),
      'My rank': scores?.mine?.place,
      Reason: sentenceFor(row, scores),
      'Same videos as': twin,
      Region: locale.region,
      Language: locale.language,
      Date: row.evidence && localDay(Date.parse(row.evidence.measuredAt)),
      Source: source === 'live' ? 'Estimated from YouTube data' : 'Sample data, invented',
    };
  });
  return BYTE_ORDER_MARK + Papa.unparse(records, { escapeFormulae: true });
}
