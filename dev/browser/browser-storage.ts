import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';

/** Stands in for the keychain. It is not encrypted. */
export const browserStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
