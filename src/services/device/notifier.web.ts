import type { Notifier } from './types';

const TAP_EVENT = 'rank-alert-tap';

export const notifier: Notifier = {
  async requestPermission() {
    if (!('Notification' in window)) return 'unavailable';
    return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
  },

  async notify(title, body, itemId) {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      window.dispatchEvent(new CustomEvent(TAP_EVENT, { detail: itemId }));
    };
  },

  receiveTaps(onTap) {
    const deliver = (event: Event): void => {
      if (event instanceof CustomEvent) onTap(String(event.detail));
    };
    window.addEventListener(TAP_EVENT, deliver);
    return () => window.removeEventListener(TAP_EVENT, deliver);
  },
};
