import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { SearchScope } from '@/domain/model/keywordRun';
import type { SearchPage } from '@/domain/model/video';
import { useServices } from '@/store/hooks';
import { useSearchCost } from '@/store/useSearchCost';

/** A phrase's first page of results, for as long as it can be had without a search. */
export function useFreePage(scope: SearchScope, phrase = ''): SearchPage | null {
  const data = useServices().videoData[scope.source];
  const isFree = useSearchCost(scope, phrase) === 0 && phrase !== '';
  // Another tab may replace the page, so it is read again on each return.
  const isFocused = useIsFocused();
  const { data: page = null } = useQuery({
    queryKey: ['freePage', scope, phrase],
    queryFn: async () => (await data.freePage({ phrase, locale: scope.locale })) ?? null,
    enabled: isFree && isFocused,
    gcTime: 0,
  });
  return isFree ? page : null;
}
