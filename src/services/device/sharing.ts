import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Share } from 'react-native';

import type { Sharing } from './types';

/** Not `useIncomingShare`, which would also fetch whatever address was shared. */
function takeSharedText(): string | null {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    clearSharedPayloads();
    return payloads.map(({ value }) => value).join('\n');
  } catch {
    // Expo Go has no share extension to read from.
    return null;
  }
}

export const sharing: Sharing = {
  async send(message) {
    await Share.share({ message });
    return true;
  },

  receive(onText) {
    const deliver = (): void => {
      const text = takeSharedText();
      if (text !== null) onText(text);
    };
    // A share arrives as a link, as a return to the foreground, or as both.
    const subscriptions = [
      Linking.addEventListener('url', deliver),
      AppState.addEventListener('change', deliver),
    ];
    deliver();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
