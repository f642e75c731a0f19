import type { SecretStorage } from '@/services/secretStorage';

const KEY_PREFIX = 'fakeSecretStorage:';

export const fakeSecretStorage: SecretStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
