import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesKept, selectSearchesLeft } from '@/store/selectors';

import { costInWords, useSeedCost } from '../run/runCost';

function LiveCost({ seed }: { seed: string }): ReactElement {
  const cost = useSeedCost(seed);
  const left = useSelectorNow(selectSearchesLeft);
  const kept = Math.min(left, useSelectorNow(selectSearchesKept));
  const fallsShort = cost > left - kept;
  return (
    <Text voice="note" testID="run-cost" color={fallsShort ? 'bad' : 'softInk'}>
      {`This run costs ${costInWords(cost)}. ${left} left today, as counted on this device`}
      {kept > 0 ? `, with ${kept} kept for your Tracker.` : '.'}
      {fallsShort && (left > kept ? ' It may stop early.' : ' It cannot search until the count resets.')}
    </Text>
  );
}

/** What running a seed would cost, shown before it is run. */
export function CostLine({ seed }: { seed: string }): ReactElement {
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  return isLive ? (
    <LiveCost seed={seed} />
  ) : (
    <Text voice="note">On sample data until you add a key in Settings.</Text>
  );
}
