import type { Scores } from './assessment';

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

type Figure = SortKey | 'rivalSize' | 'monthlyViews';

const TIE_BREAKERS: Figure[] = ['opportunity', 'monthlyViews', 'volume', 'competition'];

/** The best comes first, and for competition the best is the lowest. */
export function isAscending({ key, reversed }: { key: Figure; reversed: boolean }): boolean {
  return (key === 'competition' || key === 'rivalSize') !== reversed;
}

function compare({ key, reversed }: Sort, a: Scores, b: Scores): number {
  // Most phrases tie on competition, so there the ties are the order, and turn round with it.
  const turnsTies = key === 'competition';
  const figures: Figure[] = turnsTies ? [key, 'rivalSize', ...TIE_BREAKERS] : [key, ...TIE_BREAKERS];
  const deciding = figures.find((figure) => a[figure] !== b[figure]);
  if (!deciding) return 0;
  const [first, second] = [a[deciding], b[deciding]];
  if (first === null || second === null) return first === null ? 1 : -1;
  const ascends = isAscending({ key: deciding, reversed: reversed && (turnsTies || deciding === key) });
  return ascends ? first - second : second - first;
}

/** Unknown figures and unscored rows come last either way. Rows that tie on everything keep their order. */
export function sortRows<Row extends { scores: Scores | null }>(rows: readonly Row[], sort: Sort): Row[] {
  return [...rows].sort(({ scores: a }, { scores: b }) =>
    a && b ? compare(sort, a, b) : Number(!a) - Number(!b),
  );
}
