import { tidy } from '@/utils/text';

import { toTopic } from './phrase';

const LINE_BREAK = /[\t\n\v\f\r\u0085\u2028\u2029]/;
/** The commas in "1,000", "1,00,000" and "2,5" belong to the number. */
const NUMBER_WITH_COMMAS = /\b(?:\d{1,3}(?:,\d{2})*(?:,\d{3})+|\d,\d{1,2}\b)(?!\d)/;
const ITEM = new RegExp(`(?:${NUMBER_WITH_COMMAS.source}|[^,;、،؛])+`, 'g');
const BULLETS = /^(?:[•·‣⁃・■-◿]+ ?|(?:[-–—*+>→✓☐]+|\[[ x]?\]) )+/i;
const NUMBERING = /^(?:#?\d{1,3}(?:\.?\)|\.(?!\d))|[([]\d{1,3}[)\]]|\(?[a-z]\)|[①-⑳]) ?/i;
/** "2 - " or "2 " may as well begin a phrase. */
const LOOSE_NUMBER = /^#?(\d{1,3})(?: ?[-–—:])? /;
const BARE_NUMBER = /^\d+ (\p{L}+)/u;

/** They must count up from 1, and not as "1 minute abs, 2 minute abs" or "1 week diet, 2 day fast" do. */
function isLooselyNumbered(items: readonly string[]): boolean {
  const nextWords = new Set(items.flatMap((item) => BARE_NUMBER.exec(item)?.[1] ?? []));
  const countsUp = items.every((item, index) => Number(LOOSE_NUMBER.exec(item)?.[1]) === index + 1);
  return countsUp && (nextWords.size === 0 || nextWords.size > 2);
}

/** The items of a list as people type or paste it, without bullets, numbering, quotes or blanks. */
export function splitList(text: string): string[] {
  const items = text
    .replace(/^\s*\[(\s*["'][^]*)\]\s*$/, '$1')
    .split(LINE_BREAK)
    .flatMap((line) => tidy(line).match(ITEM) ?? [])
    .map((item) => toTopic(toTopic(item).replace(BULLETS, '')))
    .filter((item) => /[\p{L}\p{N}]/u.test(item));
  // Alone, "1. FC Köln" is a name.
  if (items.length < 2) return items;
  const numbering = isLooselyNumbered(items) ? LOOSE_NUMBER : NUMBERING;
  return (
    items
      .map((item) => toTopic(item.replace(numbering, '')))
      // A spreadsheet's row numbers come as items of their own.
      .filter((item) => !/^\d{0,2}$/.test(item))
  );
}
