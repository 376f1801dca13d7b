import type { Scores } from './assessment';

/** In the order in which they break ties. */
export const SORT_KEYS = ['opportunity', 'volume', 'competition'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  reversed: boolean;
}

export const DEFAULT_SORT: Sort = { key: 'opportunity', reversed: false };

export function afterTap(sort: Sort, key: SortKey): Sort {
  return { key, reversed: sort.key === key && !sort.reversed };
}

/** The best comes first, and for competition the best is the lowest. */
export function isAscending({ key, reversed }: Sort): boolean {
  return (key === 'competition') !== reversed;
}

function compareBy(sort: Sort, a: Scores, b: Scores): number {
  const [first, second] = [a[sort.key], b[sort.key]];
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return isAscending(sort) ? first - second : second - first;
}

/** Unknown figures and unscored rows come last either way. Rows that tie on everything keep their order. */
export function sortRows<Row>(
  rows: readonly Row[],
  sort: Sort,
  scoresFor: (row: Row) => Scores | null,
): Row[] {
  const criteria = [sort, ...SORT_KEYS.map((key) => ({ key, reversed: false }))];
  return rows
    .map((row) => ({ row, scores: scoresFor(row) }))
    .sort(({ scores: a }, { scores: b }) => {
      if (!a || !b) return Number(!a) - Number(!b);
      return criteria.reduce((order, criterion) => order || compareBy(criterion, a, b), 0);
    })
    .map(({ row }) => row);
}
