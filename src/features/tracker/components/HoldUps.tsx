import type { ReactElement } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/Text';
import { isDailyCheckDue, mostSearchesPerCheck, type TrackedItem } from '@/domain/model/tracking';
import { useMoves } from '@/navigation/hooks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { countWhere, uniqueBy } from '@/utils/collections';
import { counted, dotted, highestCost } from '@/utils/format';
import { sum } from '@/utils/numbers';

import { retryDailyChecks, waitsForKey } from '../checks';

/** Why the daily checks of these items wait or have failed, each reason once. */
export function HoldUps({ items }: { items: readonly TrackedItem[] }): ReactElement {
  const dispatch = useAppDispatch();
  const moves = useMoves();
  const waiting = useAppSelector((state) => countWhere(items, (item) => waitsForKey(state, item)));
  const failuresById = useAppSelector((state) => state.session.checkFailures);
  const failures = items.flatMap((item) => {
    const failure = failuresById[item.id];
    return failure && isDailyCheckDue(item, failure.at) ? { ...item, kind: failure.kind } : [];
  });

  return (
    <>
      {waiting > 0 && (
        <Notice
          message={`${counted(waiting, 'item waits', 'items wait')} for a YouTube data key. Checks go on once you add one.`}
          actions={[{ label: 'Add a key', onPress: () => moves.toTab('Settings') }]}
        />
      )}
      {uniqueBy(failures, ({ kind }) => kind).map(({ kind }) => {
        const failed = failures.filter((failure) => failure.kind === kind);
        const cost = sum(failed.map(({ source }) => mostSearchesPerCheck(source)));
        const retry = {
          label: dotted('Try again', highestCost(cost)),
          onPress: () => void dispatch(retryDailyChecks(failed)),
        };
        return (
          <Column key={kind} gap={4}>
            <SectionLabel>{`${counted(failed.length, 'daily check')} failed`}</SectionLabel>
            <FailureNotice kind={kind} retry={retry} />
          </Column>
        );
      })}
    </>
  );
}
