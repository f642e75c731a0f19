import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import 'react-native-worklets';

import { queryClient } from '@/api/queryClient';
import '@/locales/i18n';

import { mockApi } from './mockApi';

// Records each store, so that every test starts from the initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  function createStore(initializer) {
    stores.push(zustand.create(initializer));
    return stores.at(-1);
  }
  return { ...zustand, stores, create: (initializer) => (initializer ? createStore(initializer) : createStore) };
});

const { queries, mutations } = queryClient.getDefaultOptions();
// Garbage collection timers would keep the Jest worker alive.
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});
notifyManager.setNotifyFunction((notify) => act(notify));
configure({ asyncUtilTimeout: 10_000 });

// FlashList updates its state in animation frames. This wraps the function that the worklets mock installs on import.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) => requestFrame((timeMs) => act(() => void callback(timeMs)));

afterEach(async () => {
  cleanup();
  jest.requireMock('zustand').stores.forEach((store) => store.setState(store.getInitialState(), true));
  queryClient.clear();
  onlineManager.setOnline(true);
  mockApi.reset();
  await AsyncStorage.clear();
});
