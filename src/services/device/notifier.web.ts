import type { Notifier } from './types';

export const notifier: Notifier = {
  requestPermission: async () =>
    'Notification' in window && (await Notification.requestPermission()) === 'granted',
  notify: async (title, body) => void new Notification(title, { body }),
};
