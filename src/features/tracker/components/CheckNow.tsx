import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useSyncExternalStore } from 'react';

import { FailureNotice } from '@/components/screen/failures';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import {
  isDailyCheckDue,
  manualCheckWait,
  mostSearchesPerCheck,
  type TrackedItem,
} from '@/domain/model/tracking';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clockTime, dotted, highestCost } from '@/utils/format';
import { MINUTE_MS } from '@/utils/time';

import { checkNow, waitsForKey } from '../checks';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Rounded up, so that the wait is over by the time that it names. */
const minuteAfter = (moment: number): string => clockTime(Math.ceil(moment / MINUTE_MS) * MINUTE_MS);

export function CheckNow({ item }: { item: TrackedItem }): ReactElement {
  const dispatch = useAppDispatch();
  const checking = useMutation({ mutationFn: () => dispatch(checkNow(item.id)) });
  const nextCheck = useSyncExternalStore(everySecond, () => manualCheckWait(item, Date.now()));
  const lacksKey = useAppSelector((state) => waitsForKey(state, item));
  const failure = useAppSelector((state) => state.session.checkFailures[item.id]);
  return (
    <>
      <Button
        testID="tracker-check"
        icon="refresh"
        label={dotted('Check now', highestCost(mostSearchesPerCheck(item.source)))}
        busy={checking.isPending}
        disabled={nextCheck !== null || lacksKey}
        onPress={checking.mutate}
      />
      {nextCheck !== null && (
        <Text voice="note">{`One manual check an hour. The next is at ${minuteAfter(nextCheck)}.`}</Text>
      )}
      {/* `HoldUps` reports a check that was due. */}
      {failure && !isDailyCheckDue(item, failure.at) && <FailureNotice kind={failure.kind} />}
    </>
  );
}
