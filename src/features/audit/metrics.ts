import { containsPhrase, wordsOf } from '@/domain/language/words';
import { pasteableTags } from '@/domain/metadata/tagLimit';
import type { AuditMetric } from '@/domain/model/history';
import type { Upload } from '@/domain/model/video';
import { countWhere, isPresent } from '@/utils/collections';
import { clamp, mean, sum } from '@/utils/numbers';
import { characterCount, hasLetter, lowerCase } from '@/utils/text';
import { DAY_MS } from '@/utils/time';

export const FULL_ENGAGEMENT = 0.05;

const LINK = /(?:https?:\/\/|www\.|\.[a-z]{2,}\/)\S*/gi;
const HASHTAG = /#[\p{L}\p{M}\p{N}_]+/gu;
const IDEOGRAPH = /[\u3400-\u9FFF]/;
/** A word ends without a space in "Rome's" and "Minecraft実況". */
const HIDDEN_WORD_BREAK = /['’\u0E00-\u0EFF\u3040-\uD7AF]/g;

export type Metrics = Record<AuditMetric, number | null>;

/** Each counted once. A `#` inside a link, or before digits alone, is not one. */
export function hashtagCount({ title, description }: Pick<Upload, 'title' | 'description'>): number {
  const found = `${title}\n${description}`.replace(LINK, ' ').match(HASHTAG) ?? [];
  return new Set(found.filter(hasLetter).map((hashtag) => lowerCase(hashtag))).size;
}

const within = (value: number, lowest: number, highest: number): boolean =>
  value >= lowest && value <= highest;

/** As whole words. A lone letter or digit is no keyword, though one ideograph can be. */
function isInTitle(tag: string, title: string): boolean {
  const letters = wordsOf(tag).join('');
  if (letters.length < 2 && !IDEOGRAPH.test(letters)) return false;
  return containsPhrase(title, tag) || containsPhrase(title.replace(HIDDEN_WORD_BREAK, ' '), tag);
}

/** The metrics that are a share of uploads. */
export const UPLOAD_TESTS = {
  titles: ({ title }) => within(characterCount(title), 40, 70),
  descriptions: ({ description }) => characterCount(description) >= 250,
  tags: ({ tags }) => tags.length >= 5,
  hashtags: (upload) => within(hashtagCount(upload), 1, 5),
  keywordAlignment: ({ title, tags }) => tags.flatMap(pasteableTags).some((tag) => isInTitle(tag, title)),
} satisfies Partial<Record<AuditMetric, (upload: Upload) => boolean>>;

export function gapsInDays(uploads: readonly Upload[]): number[] {
  const times = uploads.map(({ publishedAt }) => Date.parse(publishedAt)).sort((a, b) => a - b);
  return times.slice(1).map((time, index) => (time - (times[index] ?? time)) / DAY_MS);
}

/** Likes and comments per view, among the uploads that show views and likes. */
export function engagementRate(uploads: readonly Upload[]): number | null {
  const shown = uploads.filter(({ views, likes }) => views !== null && likes !== null);
  const views = sum(shown.map((upload) => upload.views ?? 0));
  return views > 0 ? sum(shown.map(({ likes, comments }) => (likes ?? 0) + (comments ?? 0))) / views : null;
}

function consistency(gaps: readonly number[]): number | null {
  const average = mean(gaps);
  if (gaps.length < 2 || average === 0) return null;
  const deviation = Math.sqrt(mean(gaps.map((gap) => (gap - average) ** 2)));
  return 100 - (50 * deviation) / average;
}

/** Each rounded, and null where it cannot be measured. */
export function measure(uploads: readonly Upload[]): Metrics {
  const rounded = (value: number | null): number | null =>
    value === null ? null : Math.round(clamp(value, 0, 100));
  const share = (test: (upload: Upload) => boolean): number | null =>
    rounded(uploads.length > 0 ? (100 * countWhere(uploads, test)) / uploads.length : null);
  const rate = engagementRate(uploads);
  return {
    consistency: rounded(consistency(gapsInDays(uploads))),
    titles: share(UPLOAD_TESTS.titles),
    descriptions: share(UPLOAD_TESTS.descriptions),
    tags: share(UPLOAD_TESTS.tags),
    hashtags: share(UPLOAD_TESTS.hashtags),
    engagement: rounded(rate === null ? null : (100 * rate) / FULL_ENGAGEMENT),
    keywordAlignment: share(UPLOAD_TESTS.keywordAlignment),
  };
}

/** The mean of what could be measured. A channel with no uploads scores 0. */
export function overallScore(metrics: Metrics): number {
  const measured = Object.values(metrics).filter(isPresent);
  return measured.length > 0 ? Math.round(mean(measured)) : 0;
}
