import type { ReactElement } from 'react';

import { useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesLeft } from '@/store/selectors';
import { searchCount } from '@/utils/format';

import { Text } from '../ui/Text';

export function SearchesLeft(): ReactElement {
  const isLive = useAppSelector((state) => state.session.source) === 'live';
  const left = useSelectorNow(selectSearchesLeft);
  return (
    <Text voice="measure" testID="searches-left">
      {isLive ? `${searchCount(left)} left today` : 'Sample library'}
    </Text>
  );
}
