import { trackedItem } from '@test/builders';

import { plotRanks, scaleOf } from '../components/plot';
import { handedOpportunity } from '../form/handOff';
import { alertText } from '../rankChange';

test.each([
  [[20], 12, '12 (▲8)'],
  [[20], 25, '25 (▼5)'],
  [[20], 16, null],
  [[null], 99, '99 (entered the top 100)'],
  [[99], null, 'Left the top 100 (was 99)'],
  [[null], null, null],
  [[], 12, null],
])('from %j to %j the alert is %j', (history, rank, text) => {
  expect(alertText(trackedItem(history, { alertsOn: true }), rank, 5)).toBe(text);
  expect(alertText(trackedItem(history), rank, 5)).toBeNull();
});

describe('a chart', () => {
  test.each([
    [
      [30, 20, 10],
      [100, 50, 0],
    ],
    [
      [7, 7],
      [50, 50],
    ],
    [
      [20, 12, 12, null, null],
      [60, 0, 0, 100, 100],
    ],
    [
      [null, 100],
      [100, 30],
    ],
    [
      [null, null],
      [100, 100],
    ],
  ])('draws ranks %j at depths %j', (ranks, depths) => {
    expect(plotRanks(ranks, 100, 100).points.map(({ y }) => y)).toEqual(depths);
  });

  test('joins every check, and tells the steps outside the top 100 apart', () => {
    expect(plotRanks([30, 10, null, 10], 30, 10)).toMatchObject({
      rankedPath: 'M0 6L10 0',
      unrankedPath: 'M10 0L20 10M20 10L30 0',
    });
  });

  test('marks only the levels that it has', () => {
    expect(scaleOf([5, 5], 100)).toEqual([{ rank: 5, y: 50 }]);
    expect(scaleOf([20, null, 12, 15], 100).map(({ rank }) => rank)).toEqual([12, 20, null]);
  });
});

test.each([
  [{ q: 'yoga mat', opportunity: 64 }, 64],
  [{ q: ' Yoga  MAT', opportunity: '100' }, 100],
  [{ q: 'yoga mat', opportunity: 0 }, 0],
  [{ q: 'yoga', opportunity: 64 }, undefined],
  [{ opportunity: 64 }, undefined],
  ...[undefined, '', ' ', '101', '-1', '6.5', '1e1', '0x10', 'high'].map((opportunity) => [
    { q: 'yoga mat', opportunity },
    undefined,
  ]),
])('saving "yoga mat" after the hand-off %j keeps the score %j', (params, score) => {
  expect(handedOpportunity(params, 'yoga mat', 'en')).toBe(score);
});
