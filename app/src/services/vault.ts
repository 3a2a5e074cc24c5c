import * as SecureStore from 'expo-secure-store';

// Secrets name this device, so they must not travel to another in a backup.
const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const vault = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, options),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
