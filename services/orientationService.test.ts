import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { orientationService } from './orientationService';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it.each([
  ['portrait', OrientationLock.PORTRAIT_UP],
  ['landscape', OrientationLock.LANDSCAPE],
  ['sensor', OrientationLock.DEFAULT],
])('sets the native lock for %s', async (orientation, expectedLock) => {
  await orientationService.setOrientation(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});
