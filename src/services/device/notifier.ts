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

export const notifier: Notifier = {
  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Rank alerts',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (
      (await Notifications.getPermissionsAsync()).granted ||
      (await Notifications.requestPermissionsAsync()).granted
    );
  },

  async notify(title, body) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  openSettings: () => void Linking.openSettings(),
};
