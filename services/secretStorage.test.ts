import * as SecureStore from 'expo-secure-store';

import { secretStorage } from './secretStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => secretStorage.setItem('session', 'secret'));

it('reads a stored item', async () => {
  expect(await secretStorage.getItem('session')).toBe('secret');
});

it('returns null for a removed item', async () => {
  await secretStorage.removeItem('session');

  expect(await secretStorage.getItem('session')).toBeNull();
});

it('stores items so that a backup cannot move them to another phone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});
