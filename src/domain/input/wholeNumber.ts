import { tidy } from '@/utils/text';

const MULTIPLIERS: Record<string, number> = { k: 1e3, m: 1e6 };

/** Reads "12000", "12,000", "12.000", "12 000", "12k" and "1,2 M". */
export function parseWholeNumber(input: string): number | null {
  const text = tidy(input)
    .toLowerCase()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/ ?sub(?:scriber)?s?$/, '');
  const [, amount, unit = ''] = text.match(/^(\d{1,4}(?:[.,]\d{1,2})?) ?([km])$/) ?? [];
  if (amount) return Math.round(Number(amount.replace(',', '.')) * (MULTIPLIERS[unit] ?? 1));
  // Indian grouping has pairs before the last three digits.
  return /^\d{1,10}$|^\d{1,3}(?:[., ']\d{2,3}){0,2}[., ']\d{3}$/.test(text)
    ? Number(text.replace(/\D/g, ''))
    : null;
}
