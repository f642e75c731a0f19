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

/** True while the user can't see the screens: under the lock, in the background, or covered in the app switcher. */
export function selectIsContentHidden({ isEnabled, isLocked, appStatus, promptStatus }: LockState): boolean {
  const isInAppSwitcher = appStatus === 'inactive' && promptStatus !== 'open';
  return isLocked || appStatus === 'background' || (isEnabled === true && isInAppSwitcher);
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
