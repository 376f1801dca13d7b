import type { ReactElement } from 'react';

import { useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesLeft } from '@/store/selectors';
import { searchCount } from '@/utils/format';

import { Type } from './Type';

export function SearchesLeft(): ReactElement {
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  const left = useSelectorNow(selectSearchesLeft);
  return (
    <Type voice="measure" testID="searches-left">
      {isLive ? `${searchCount(left)} left today` : 'Sample library'}
    </Type>
  );
}
