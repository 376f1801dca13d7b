import { hasLetterOrDigit, tidy } from '@/utils/text';

import { toTopic } from './phrase';

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
/** The commas in "1,000", "1,00,000" and "2,5" belong to the number. */
const NUMBER_WITH_COMMAS = /\b(?:\d{1,3}(?:,\d{2})*(?:,\d{3})+|\d,\d{1,2}\b)(?!\d)/;
const ITEM = new RegExp(`(?:${NUMBER_WITH_COMMAS.source}|[^,;、،؛])+`, 'g');
const BULLETS = /^(?:[•·‣⁃・■-◿]+ ?|(?:[-–—*+>→✓☐]+|\[[ x]?\]) )+/i;
const NUMBERING = /^(?:#?\d{1,3}(?:\.?\)|\.(?!\d))|[([]\d{1,3}[)\]]|\(?[a-z]\)|[①-⑳]) ?/i;
/** "2 - " or "2 " may as well begin a phrase. */
const LOOSE_NUMBER = /^#?(\d{1,3})(?: ?[-–—:])? /;
const BARE_NUMBER = /^\d+ ([^\s\d:–—-]+)/;
const BOLD = /\*\*(.+?)\*\*/g;
const LETTERING = /^[a-z]\. /i;
const FIGURE = /^[\d\s.,%$€£+-]+[km]?$/i;

/** Beside its phrase, a spreadsheet's row can have a number and figures. */
function cellsOf(line: string): string[] {
  const cells = line.trim().split('\t');
  return cells.length > 1 ? cells.filter((cell) => !FIGURE.test(cell)) : cells;
}

/** They must run from "a", unlike the initials of "j. cole, t. rex". */
function isLettered(items: readonly string[]): boolean {
  return items.every((item, index) => LETTERING.test(item) && parseInt(item.charAt(0), 36) === 10 + index);
}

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
    .flatMap(cellsOf)
    .flatMap((cell) => tidy(cell).replace(BOLD, '$1').match(ITEM) ?? [])
    .map((item) => toTopic(toTopic(item).replace(BULLETS, '')))
    .filter(hasLetterOrDigit);
  // Alone, "1. FC Köln" is a name.
  if (items.length < 2) return items;
  const numbering = isLooselyNumbered(items) ? LOOSE_NUMBER : isLettered(items) ? LETTERING : NUMBERING;
  return items.map((item) => toTopic(item.replace(numbering, ''))).filter((item) => !/^\d?$/.test(item));
}
