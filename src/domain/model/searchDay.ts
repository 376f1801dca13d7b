import { z } from 'zod';

import { once } from '@/utils/once';
import { DAY_MS, HOUR_MS } from '@/utils/time';

const Spending = z.object({
  used: z.int().nonnegative(),
  /** YouTube's last word was that the day is spent, as happens when others share the key. */
  refused: z.boolean(),
});

/** The searches that this device has made with its key in one of YouTube's days. */
export const SearchTally = Spending.extend({
  day: z.string(),
  /** The same for keys that were in use earlier that day, by their ids. */
  otherKeys: z.record(z.string(), Spending),
});
export type SearchTally = z.infer<typeof SearchTally>;

const pacificDate = once(
  () =>
    new Intl.DateTimeFormat('en-US', {
      timeZone: 'America/Los_Angeles',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    }),
);

/** YouTube's quota day, as YYYY-MM-DD. */
export function pacificDay(now: number): string {
  return pacificDate()
    .format(now)
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** The next Pacific midnight: 07:00 UTC in summer time, else 08:00. */
export function nextReset(now: number): number {
  const today = pacificDay(now);
  const inSummer = Date.parse(today) + DAY_MS + 7 * HOUR_MS;
  return pacificDay(inSummer) === today ? inSummer + HOUR_MS : inSummer;
}

export function newTally(day: string): SearchTally {
  return { day, used: 0, refused: false, otherKeys: {} };
}

export function tallyOn(day: string, tally: SearchTally): SearchTally {
  return tally.day === day ? tally : newTally(day);
}
