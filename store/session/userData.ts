import AsyncStorage from '@react-native-async-storage/async-storage';

import type { UserProfile } from '@/api/types';
import type { DeviceServices } from '@/services/deviceServices';
import { clearImageCache } from '@/store/cache/eviction';
import { deleteStoredCache } from '@/store/cache/persistence';
import { clearEvidenceDrafts } from '@/store/evidenceDraftStore';
import { dispatchLockEvent } from '@/store/lockStore';
import { resetPushStore } from '@/store/pushStore';

const OWNER_KEY = 'data_owner';

/** The user whose cache and settings are on the phone. They outlive an expired session. */
type DataOwner = Pick<UserProfile, 'id' | 'phone'>;

export async function readDataOwner(): Promise<DataOwner | null> {
  return JSON.parse((await AsyncStorage.getItem(OWNER_KEY)) ?? 'null');
}

export async function eraseUserData({ push, sharing }: DeviceServices): Promise<void> {
  dispatchLockEvent({ type: 'settingChanged', isEnabled: null });
  resetPushStore();
  clearEvidenceDrafts();
  sharing.deleteDownloads();
  // Android can't unregister offline or without push credentials. Ending the session also stops the pushes.
  push.unregister().catch(() => undefined);
  await Promise.all([deleteStoredCache(), clearImageCache()]);
  // The owner goes last, so an interrupted erase runs again before another user's first render.
  await AsyncStorage.removeItem(OWNER_KEY);
}

/** Makes `user` the data owner, after erasing any other user's data. */
export async function claimUserData(services: DeviceServices, { id, phone }: UserProfile): Promise<void> {
  const owner = await readDataOwner();
  if (owner && owner.id !== id) await eraseUserData(services);
  await AsyncStorage.setItem(OWNER_KEY, JSON.stringify({ id, phone }));
}
