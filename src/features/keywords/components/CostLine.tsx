import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesKept, selectSearchesLeft } from '@/store/selectors';
import { exactCost, highestCost } from '@/utils/format';

import type { RunRequest } from '../ideas/runRequest';
import { useStartCost } from '../run/useRuns';

function nameOf({ mode, phrases }: RunRequest): string {
  return mode === 'list' ? `This list of ${phrases.length} phrases` : 'This run';
}

function LiveCost({ request }: { request: RunRequest }): ReactElement {
  const cost = useStartCost(request);
  const left = useSelectorNow(selectSearchesLeft);
  const kept = Math.min(left, useSelectorNow(selectSearchesKept));
  const fallsShort = cost > left - kept;
  const price = request.mode === 'list' ? exactCost(cost) : highestCost(cost);
  return (
    <Text voice="note" testID="run-cost" color={fallsShort ? 'bad' : 'softInk'}>
      {`${nameOf(request)} ${cost === 0 ? 'is' : 'costs'} ${price}. ${left} left today, as counted on this device`}
      {kept > 0 ? `, with ${kept} kept for your Tracker.` : '.'}
      {fallsShort && (left > kept ? ' It may stop early.' : ' It cannot search until the count resets.')}
    </Text>
  );
}

/** What the field's text would cost, shown before it is run. */
export function CostLine({ request }: { request: RunRequest }): ReactElement {
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  return isLive ? (
    <LiveCost request={request} />
  ) : (
    <Text voice="note">{`${nameOf(request)} uses sample data until you add a key in Settings.`}</Text>
  );
}
