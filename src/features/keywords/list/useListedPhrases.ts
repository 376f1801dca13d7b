import { useEffect, useEffectEvent, useMemo } from 'react';

import { scopedKey, type ScopedRow } from '@/domain/model/keywordRun';
import { useAppSelector } from '@/store/hooks';
import { selectCreators } from '@/store/selectors';

import { useRuns } from '../run/useRuns';
import { type Scores, scoresOf } from '../scoring/assessment';
import { findTwins } from '../scoring/overlap';
import { type Sort, sortRows } from '../scoring/sorting';
import { useSteadyOrder } from './useSteadyOrder';

export interface ListedPhrase extends ScopedRow {
  key: string;
  scores: Scores | null;
  twin?: string;
}

/** The rows of a run or the shortlist, scored for this creator and sorted. While `frozen`, they keep their places. */
export function useListedPhrases<Item extends ScopedRow>(
  runKey: string,
  items: readonly Item[],
  sort: Sort,
  frozen: boolean,
): (Item & ListedPhrase)[] {
  const runs = useRuns();
  const creators = useAppSelector(selectCreators);
  const findMyPlaces = useEffectEvent(() => void runs.findMyPlaces(runKey, items));
  useEffect(() => findMyPlaces(), [creators.live.channelId, creators.sample.channelId, items.length]);

  const phrases = useMemo(() => {
    const twins = findTwins(items.map(({ row }) => row));
    return items.map((item) => ({
      ...item,
      key: scopedKey(item, item.row.phrase),
      scores: item.row.evidence && scoresOf(item.row.evidence, creators[item.source]),
      twin: twins.get(item.row),
    }));
  }, [items, creators]);

  const sorted = sortRows(phrases, sort).map(({ key }) => key);
  const order = useSteadyOrder(sorted, frozen, JSON.stringify([sort, creators]));
  return order.flatMap((wanted) => phrases.find(({ key }) => key === wanted) ?? []);
}
