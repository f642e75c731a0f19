import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  INITIAL_LOCK_STATE,
  reduceLockState,
  type ClockReading,
  type LockEvent,
  type LockState,
} from '@/utils/lockMachine';

export const useLockStore = create<LockState>()(
  persist(() => INITIAL_LOCK_STATE, {
    name: 'lock_enabled',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ isEnabled }) => ({ isEnabled }),
    skipHydration: true,
  }),
);

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

export function dispatchLockEvent(event: LockEvent): void {
  useLockStore.setState((state) => reduceLockState(state, event));
}

/** True while the user can't see the screens: under the lock, in the background, or under the system's own UI. */
export function selectIsContentHidden({ isLocked, appStatus, promptStatus }: LockState): boolean {
  // iOS reports `inactive` under the app switcher, Notification Center and a call, and also under the app's own prompt.
  const isUnderSystemUi = appStatus === 'inactive' && promptStatus !== 'open';
  return isLocked || appStatus === 'background' || isUnderSystemUi;
}

/** Resolves as soon as the screens are visible. Native UI, such as a share sheet, would draw above the lock. */
export function waitUntilContentVisible(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useLockStore.subscribe(resolveIfVisible);
    function resolveIfVisible(state: LockState): void {
      if (selectIsContentHidden(state)) return;
      unsubscribe();
      resolve();
    }
    resolveIfVisible(useLockStore.getState());
  });
}
