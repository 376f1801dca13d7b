import type { KeywordRow } from '@/domain/model/keywordRun';
import { countWhere } from '@/utils/collections';

/** For each row whose top videos are mostly another's too, the phrase that it shares the most with. */
export function findTwins(rows: readonly KeywordRow[]): Map<KeywordRow, string> {
  const tops = rows.map((row) => ({
    row,
    ids: (row.evidence?.top ?? []).flatMap((video) => video?.id ?? []),
  }));
  const twins = new Map<KeywordRow, string>();
  for (const { row, ids } of tops) {
    let most = 0;
    for (const other of tops) {
      const shared = other.row.phrase === row.phrase ? 0 : countWhere(ids, (id) => other.ids.includes(id));
      if (shared <= Math.max(most, ids.length / 2, other.ids.length / 2)) continue;
      most = shared;
      twins.set(row, other.row.phrase);
    }
  }
  return twins;
}
