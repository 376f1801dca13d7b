import { compactCount, compactNumber, shortAge } from '../format';

test.each([
  [0, '0'],
  [999, '999'],
  [9400, '9.4K'],
  [412_000, '412K'],
  [999_600, '1M'],
  [1_250_000_000, '1.3B'],
])('%i is %s', (value, text) => expect(compactNumber(value)).toBe(text));

test('only a count that reads as one is singular', () => {
  expect([0, 1, 1.2, 1000].map((count) => compactCount(count, 'sub'))).toEqual([
    '0 subs',
    '1 sub',
    '1 sub',
    '1K subs',
  ]);
});

test.each([
  ['2027-01-03', '3d'],
  ['2026-05-01', '8mo'],
  ['2024-01-01', '3y'],
])('a video from %s is %s old', (date, age) =>
  expect(shortAge(`${date}T00:00:00Z`, '2027-01-06T00:00:00Z')).toBe(age),
);
