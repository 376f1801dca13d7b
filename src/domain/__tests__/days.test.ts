import { trackedItem } from '@test/builders';

import { HOUR_MS, toIso } from '@/utils/time';

import { auditCredits, localDay } from '../model/quota';
import { nextReset, pacificDay } from '../model/searchDay';
import { isDailyCheckDue, manualCheckWait, searchesKeptForChecks } from '../model/tracking';

test.each([
  ['2027-01-06T07:59:59Z', '2027-01-05', '2027-01-06T08:00:00.000Z'],
  ['2027-01-06T08:00:00Z', '2027-01-06', '2027-01-07T08:00:00.000Z'],
  // The clocks go forward, and back.
  ['2027-03-14T09:00:00Z', '2027-03-14', '2027-03-15T07:00:00.000Z'],
  ['2027-11-07T07:30:00Z', '2027-11-07', '2027-11-08T08:00:00.000Z'],
])('at %s the search day is %s, until %s', (moment, day, reset) => {
  expect(pacificDay(Date.parse(moment))).toBe(day);
  expect(toIso(nextReset(Date.parse(moment)))).toBe(reset);
});

test('audit credits follow the local calendar day', () => {
  const spent = { auditCreditsToday: 0, auditDate: '2027-01-06', bonusSlots: 0 };
  expect(auditCredits(spent, 'live', localDay(Date.parse('2027-01-06T23:59:00+05:30')))).toBe(0);
  expect(auditCredits(spent, 'live', localDay(Date.parse('2027-01-07T00:00:00+05:30')))).toBe(3);
});

describe('at noon Pacific', () => {
  const now = Date.parse('2027-01-06T20:00:00Z');
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(now));

  test('a daily check is due after 24 hours, and a clock set back does not bring it on', () => {
    expect([23.9, 24, -2].map((hours) => isDailyCheckDue(trackedItem([5], {}, hours), now))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('a manual check waits an hour', () => {
    const item = trackedItem([5], { lastManualCheckAt: toIso(now) });
    expect(manualCheckWait(item, now + HOUR_MS - 1)).toBe(now + HOUR_MS);
    expect(manualCheckWait(item, now + HOUR_MS)).toBeNull();
  });

  test('three searches are kept for each live item that falls due before the reset', () => {
    const items = [
      trackedItem([5], {}, 30),
      trackedItem([5], {}, 13),
      trackedItem([5], {}, 11),
      trackedItem([5], { source: 'sample' }, 30),
    ];
    expect(searchesKeptForChecks(items, now)).toBe(6);
  });
});

test('an item keeps its last 90 checks and its best rank ever', () => {
  const item = trackedItem([1, ...Array(95).fill(40), null]);
  expect(item).toMatchObject({ bestRank: 1, lastRank: null });
  expect(item.checks).toHaveLength(90);
});
