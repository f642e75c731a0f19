import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  sensor: OrientationLock.DEFAULT,
};

/** The app is in portrait everywhere except the clip player. */
export interface OrientationService {
  setOrientation(orientation: keyof typeof ORIENTATION_LOCKS): Promise<void>;
}

export const orientationService: OrientationService = {
  setOrientation: (orientation) => lockAsync(ORIENTATION_LOCKS[orientation]),
};
