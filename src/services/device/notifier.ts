import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notifier } from './types';

const CHANNEL_ID = 'rank-alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Resolves to whether it worked. Without the channel, alerts still arrive on the library's own. */
function createChannel(): Promise<boolean> {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rank alerts',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).then(
    () => true,
    () => false,
  );
}

export const notifier: Notifier = {
  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    const lacksChannel = Platform.OS === 'android' && !(await createChannel());
    const isGranted =
      (await Notifications.getPermissionsAsync()).granted ||
      (await Notifications.requestPermissionsAsync()).granted;
    if (isGranted) return 'granted';
    return lacksChannel ? 'noChannel' : 'denied';
  },

  async notify(title, body, itemId) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { itemId } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  receiveTaps(onTap) {
    const deliver = (response: Notifications.NotificationResponse | null): void => {
      const itemId = response?.notification.request.content.data?.itemId;
      if (typeof itemId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      onTap(itemId);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
};
