import type { ReactElement } from 'react';

import type { DataSource } from '@/domain/model/video';
import { useAppSelector, useSelectorNow } from '@/store/hooks';
import { selectSearchesLeft } from '@/store/selectors';
import { searchCount } from '@/utils/format';

import { Text } from '../ui/Text';

/** `source` is that of the data which it stands beside. */
export function SearchesLeft({ source }: { source: DataSource }): ReactElement {
  const hasKey = useAppSelector((state) => state.session.source) === 'live';
  const left = useSelectorNow(selectSearchesLeft);
  const whenLive = hasKey ? `${searchCount(left)} left today` : 'From YouTube';
  return (
    <Text voice="measure" testID="searches-left">
      {source === 'live' ? whenLive : 'Sample library'}
    </Text>
  );
}
