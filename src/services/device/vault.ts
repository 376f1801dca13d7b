import * as SecureStore from 'expo-secure-store';

import type { Vault } from './types';

// Background checks run while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  description: "Keys are kept in this phone's secure storage.",
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) =>
    value ? SecureStore.setItemAsync(name, value, OPTIONS) : SecureStore.deleteItemAsync(name, OPTIONS),
};
