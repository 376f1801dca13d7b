import { AuditMetric } from '@/domain/model/history';
import type { Upload } from '@/domain/model/video';
import { countWhere } from '@/utils/collections';
import { counted } from '@/utils/format';
import { mean } from '@/utils/numbers';
import { characterCount } from '@/utils/text';

import {
  engagementRate,
  FULL_ENGAGEMENT,
  gapsInDays,
  hashtagCount,
  type Metrics,
  UPLOAD_TESTS,
} from './metrics';

const MOST_TIPS = 3;
const NEEDS_NO_TIP = 90;

function spanInWords(days: number): string {
  if (days >= 2) return counted(Math.round(days), 'day');
  const hours = days * 24;
  return hours >= 2 ? counted(Math.round(hours), 'hour') : counted(Math.round(hours * 60), 'minute');
}

function tipFor(metric: AuditMetric, uploads: readonly Upload[]): string {
  const passing = (test: keyof typeof UPLOAD_TESTS): string =>
    `${countWhere(uploads, UPLOAD_TESTS[test])} of ${uploads.length}`;

  switch (metric) {
    case 'consistency': {
      const gaps = gapsInDays(uploads);
      return `Uploads average ${spanInWords(mean(gaps))} apart, but the longest gap was ${spanInWords(Math.max(...gaps))}. Pick a rhythm that you can keep.`;
    }
    case 'titles': {
      const average = Math.round(mean(uploads.map(({ title }) => characterCount(title))));
      return `Titles of 40–70 characters: ${passing('titles')}, with an average of ${average}. That range says enough without being cut off.`;
    }
    case 'descriptions':
      return `Descriptions of 250 characters or more: ${passing('descriptions')}. Say what each video covers, in the words that people search for.`;
    case 'tags':
      return `Videos with five or more tags: ${passing('tags')}. The Tag Generator can fill the gaps.`;
    case 'hashtags': {
      const without = countWhere(uploads, (upload) => hashtagCount(upload) === 0);
      const overloaded = countWhere(uploads, (upload) => hashtagCount(upload) > 5);
      return `Videos with 1–5 hashtags: ${passing('hashtags')} (${without} with none, ${overloaded} with more). Three relevant ones are enough.`;
    }
    case 'engagement':
      return `Likes and comments come to ${((engagementRate(uploads) ?? 0) * 100).toFixed(1)}% of views, and ${FULL_ENGAGEMENT * 100}% scores full marks. Ask viewers one specific question.`;
    case 'keywordAlignment':
      return `Titles that contain one of their own tags: ${passing('keywordAlignment')}. Put the main keyword in both.`;
  }
}

/** For the weakest metrics, weakest first, with the channel's own numbers. */
export function tipsFor(metrics: Metrics, uploads: readonly Upload[]): string[] {
  const valueOf = (metric: AuditMetric): number => metrics[metric] ?? Infinity;
  return AuditMetric.options
    .filter((metric) => valueOf(metric) < NEEDS_NO_TIP)
    .sort((a, b) => valueOf(a) - valueOf(b))
    .slice(0, MOST_TIPS)
    .map((metric) => tipFor(metric, uploads));
}
