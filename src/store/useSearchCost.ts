import { useSyncExternalStore } from 'react';

import type { SearchScope } from '@/domain/model/keywordRun';

import { useNow, useServices } from './hooks';

/** How many searches the first pages of these phrases would cost now. */
export function useSearchCost({ source, locale }: SearchScope, ...phrases: string[]): number {
  const data = useServices().videoData[source];
  // A cached page stops being free as time passes.
  useNow();
  return useSyncExternalStore(data.subscribeToCosts, () => data.costOf(phrases, locale));
}
