import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

// Readable while the phone is locked, since music keeps the app running; never restored elsewhere.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore = {
  read: (key: string) => getItemAsync(key, OPTIONS),
  write: (key: string, text: string) => setItemAsync(key, text, OPTIONS),
  remove: (key: string) => deleteItemAsync(key, OPTIONS),
};
