import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../secureStore';

export const deviceSecureStore: SecureStore = {
  readItem: (key) => getItemAsync(key),
  writeItem: (key, value) => setItemAsync(key, value),
  deleteItem: (key) => deleteItemAsync(key),
};
