import fc from 'fast-check';

import { afterTap, DEFAULT_SORT, isAscending, SORT_KEYS, sortRows } from '../scoring/sorting';

const figure = fc.nat(4);
const rows = fc
  .array(
    fc.option(fc.record({ opportunity: fc.option(figure), volume: fc.option(figure), competition: figure })),
  )
  .map((list) => list.map((scores, place) => ({ scores, place })));
const sorts = fc.record({ key: fc.constantFrom(...SORT_KEYS), reversed: fc.boolean() });

test('a tap sorts best first, and a second tap reverses', () => {
  const competition = afterTap(DEFAULT_SORT, 'competition');
  const taps = [
    DEFAULT_SORT,
    afterTap(DEFAULT_SORT, 'volume'),
    competition,
    afterTap(competition, 'competition'),
  ];
  expect(taps.map(isAscending)).toEqual([false, false, true, false]);
});

test('every row stays, in order of the key, then unknown figures, then unscored rows', () => {
  fc.assert(
    fc.property(rows, sorts, (list, sort) => {
      const result = sortRows(list, sort);
      expect([...result].sort((a, b) => a.place - b.place)).toEqual(list);
      const sign = isAscending(sort) ? 1 : -1;
      const keys = result.map(({ scores }) =>
        !scores ? 200 : scores[sort.key] === null ? 100 : sign * scores[sort.key],
      );
      expect(keys).toEqual([...keys].sort((a, b) => a - b));
    }),
  );
});

test('the better opportunity wins a tie in volume in either direction, and full ties keep their order', () => {
  fc.assert(
    fc.property(rows, sorts, (list, { reversed }) => {
      const result = sortRows(list, { key: 'volume', reversed });
      const wrong = result.slice(1).filter((row, index) => {
        const before = result[index];
        if (JSON.stringify(before.scores) === JSON.stringify(row.scores)) return before.place > row.place;
        const isTie = row.scores && before.scores.volume === row.scores.volume;
        return isTie && (before.scores.opportunity ?? -1) < (row.scores.opportunity ?? -1);
      });
      expect(wrong).toEqual([]);
    }),
  );
});

test('ties in competition go by the size of the ranking channels, and a second tap reverses them too', () => {
  const list = [
    [9e6, 20],
    [null, 10],
    [4000, 5],
    [null, 60],
    [80_000, 70],
  ].map(([rivalSize, opportunity]) => ({
    scores: { competition: 72, rivalSize, opportunity },
  }));
  const order = (reversed) =>
    sortRows(list, { key: 'competition', reversed }).map((row) => list.indexOf(row));
  expect([order(false), order(true)]).toEqual([
    [2, 4, 0, 3, 1],
    [0, 4, 2, 1, 3],
  ]);
});
