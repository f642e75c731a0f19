import { Platform } from 'react-native';

import { appSwitcherService } from './appSwitcherService';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async (intensity) => `blur ${intensity}`,
  disableAppSwitcherProtectionAsync: async () => 'no blur',
  preventScreenCaptureAsync: async () => 'secure flag',
  allowScreenCaptureAsync: async () => 'no secure flag',
}));

it("hides the snapshot with the platform's mechanism", async () => {
  expect(await appSwitcherService.hideSnapshot()).toBe(Platform.select({ ios: 'blur 1', android: 'secure flag' }));
});

it('shows the snapshot by undoing the same mechanism', async () => {
  expect(await appSwitcherService.showSnapshot()).toBe(Platform.select({ ios: 'no blur', android: 'no secure flag' }));
});
