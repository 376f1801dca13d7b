import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { MAX_INPUT_LENGTH } from '@/domain/input/inputs';
import type { TabParams } from '@/navigation/routes';
import { sharing } from '@/services/device/sharing';
import { useServices } from '@/store/hooks';

/** Opens the screen for a share or a tapped alert. One that launched the app waits with the system until then. */
export function useArrivals(navigation: NavigationContainerRef<TabParams>, isReady: boolean): void {
  const { tickets, notifier } = useServices();

  useEffect(() => {
    if (!isReady) return;
    return sharing.receive((text) => {
      const params = { q: text.slice(0, MAX_INPUT_LENGTH + 1), ticket: tickets.issue() };
      navigation.navigate('Tools', { screen: 'extract', params, initial: false });
    });
  }, [isReady, navigation, tickets]);

  useEffect(() => {
    if (!isReady) return;
    return notifier.receiveTaps((id) =>
      navigation.navigate('Tracker', { screen: 'trackerItem', params: { id }, initial: false }),
    );
  }, [isReady, navigation, notifier]);
}
