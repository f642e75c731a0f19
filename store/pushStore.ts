import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { putDevice } from '@/api/devices';
import type { AlertType } from '@/api/types';
import { ALERT_TYPES } from '@/constants/alertTypes';
import { i18n } from '@/locales/i18n';
import type { DeviceToken } from '@/services/pushService';
import { createTaskQueue } from '@/utils/taskQueue';

import { showToast } from './toastStore';

interface PushSettings {
  /** The master switch. Turning it off mutes every type and keeps `mutedTypes`. */
  isEnabled: boolean;
  mutedTypes: AlertType[];
}

interface PushState {
  savedSettings: PushSettings;
  /** A change that the server hasn't confirmed. */
  unsavedSettings: PushSettings | null;
  hasRequestedPermission: boolean;
  deviceToken: DeviceToken | null;
  /** Why the phone can't receive pushes. */
  failure: 'permissionDenied' | 'registrationFailed' | null;
}

const INITIAL_STATE: PushState = {
  savedSettings: { isEnabled: true, mutedTypes: [] },
  unsavedSettings: null,
  hasRequestedPermission: false,
  deviceToken: null,
  failure: null,
};

// Each request replaces the whole registration, so requests must reach the server in order.
const enqueueRequest = createTaskQueue();

export const usePushStore = create<PushState>()(
  persist(() => INITIAL_STATE, {
    name: 'push_settings',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ savedSettings, hasRequestedPermission }) => ({ savedSettings, hasRequestedPermission }),
    skipHydration: true,
  }),
);

export function selectPushSettings(state: PushState): PushSettings {
  return state.unsavedSettings ?? state.savedSettings;
}

async function sendRegistration(): Promise<void> {
  const { deviceToken } = usePushStore.getState();
  const settings = selectPushSettings(usePushStore.getState());
  try {
    // Without a token the settings are only stored, and go out with the first registration.
    if (deviceToken) {
      await putDevice({ ...deviceToken, muted_types: settings.isEnabled ? settings.mutedTypes : ALERT_TYPES });
    }
    usePushStore.setState(({ unsavedSettings }) => ({
      savedSettings: settings,
      unsavedSettings: unsavedSettings === settings ? null : unsavedSettings,
    }));
  } catch {
    if (usePushStore.getState().unsavedSettings) showToast(i18n.t('settings.notifications.saveFailed'), 'error');
    usePushStore.setState({ unsavedSettings: null });
  }
}

/** Sends `deviceToken` to the server, with the user's mutes. */
export function saveDeviceToken(deviceToken: DeviceToken): Promise<void> {
  usePushStore.setState({ deviceToken });
  return enqueueRequest(sendRegistration);
}

/** Applies `settings` at once, and rolls back with a message if the server doesn't confirm them. */
export function savePushSettings(settings: PushSettings): Promise<void> {
  usePushStore.setState({ unsavedSettings: settings });
  return enqueueRequest(sendRegistration);
}

export function resetPushStore(): void {
  usePushStore.setState(INITIAL_STATE);
}
