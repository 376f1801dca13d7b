import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'react-redux';

import type { Allowance } from '@/components/tool/useToolRun';
import { localDay } from '@/domain/model/quota';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import { selectAuditCredits } from '@/store/selectors';
import { auditCreditSpent } from '@/store/slices/quota';

export function useAuditAllowance(): Allowance {
  const store = useStore<RootState>();
  return {
    name: 'audits',
    hasAnyLeft: () => selectAuditCredits(store.getState(), Date.now()) > 0,
    spendOn: ({ sample }) =>
      store.dispatch(auditCreditSpent({ source: sample ? 'sample' : 'live', day: localDay(Date.now()) })),
  };
}

/** Calls back when a reward ends the wait for credits. Midnight ends it too, but nobody is there to ask for an audit. */
export function useOnReward(isWaiting: boolean, onReward: () => void): void {
  const storedCredits = useAppSelector((state) => state.quota.auditCreditsToday);
  const before = useRef({ isWaiting, storedCredits });
  const announce = useEffectEvent(onReward);
  useEffect(() => {
    if (before.current.isWaiting && before.current.storedCredits !== storedCredits) announce();
    before.current = { isWaiting, storedCredits };
  }, [isWaiting, storedCredits]);
}
