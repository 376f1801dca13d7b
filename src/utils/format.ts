import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';

import { once } from './once';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** 9,400 as "9.4K" and 412,000 as "412K". */
export function compactNumber(value: number): string {
  const unit = UNITS.find(([size]) => value >= size * 0.9995);
  if (!unit) return String(Math.round(value));
  const scaled = value / unit[0];
  return `${Number(scaled.toFixed(scaled < 10 ? 1 : 0))}${unit[1]}`;
}

export function groupedNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${groupedNumber(count)} ${count === 1 ? one : many}`;
}

export function compactCount(count: number, one: string): string {
  const figure = compactNumber(count);
  return `${figure} ${figure === '1' ? one : `${one}s`}`;
}

export function searchCount(count: number): string {
  return counted(count, 'search', 'searches');
}

/** What a button costs: "free" or "3 searches". */
export function exactCost(searches: number): string {
  return searches === 0 ? 'free' : searchCount(searches);
}

/** The same for work that may need fewer: "free" or "up to 3 searches". */
export function highestCost(searches: number): string {
  return searches === 0 ? 'free' : `up to ${searchCount(searches)}`;
}

export function shortAge(since: string, until: string): string {
  const months = differenceInMonths(until, since);
  if (months >= 12) return `${Math.floor(months / 12)}y`;
  return months >= 1 ? `${months}mo` : `${Math.max(0, differenceInDays(until, since))}d`;
}

type Moment = string | number;

const timeFormat = once(() => new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }));
const dateFormat = once(
  () => new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' }),
);

export function clockTime(moment: Moment): string {
  return timeFormat().format(new Date(moment));
}

export function shortDate(moment: Moment): string {
  return dateFormat().format(new Date(moment));
}

const SPANS = [
  [DAY_MS, 'day'],
  [HOUR_MS, 'hour'],
  [MINUTE_MS, 'minute'],
] as const;

/** "just now", "5 hours ago". */
export function timeAgo(moment: Moment, now: number): string {
  const elapsed = now - new Date(moment).getTime();
  const span = SPANS.find(([length]) => elapsed >= length);
  return span ? `${counted(Math.round(elapsed / span[0]), span[1])} ago` : 'just now';
}

export function dateAndTime(moment: Moment): string {
  return `${shortDate(moment)}, ${clockTime(moment)}`;
}

/** Joins the facts of a mono line, leaving out those that do not apply. */
export function dotted(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
