import type { SecureStore } from '@/services/secureStore';

export function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    readItem: async (key) => values.get(key) ?? null,
    writeItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}
