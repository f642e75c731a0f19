import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Controls the snapshot of the app that the system shows in its app switcher. */
export interface AppSwitcherService {
  hideSnapshot(): Promise<void>;
  showSnapshot(): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const appSwitcherService = Platform.select<AppSwitcherService>({
  ios: {
    hideSnapshot: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showSnapshot: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  // Android's FLAG_SECURE also blocks screenshots.
  default: {
    hideSnapshot: () => ScreenCapture.preventScreenCaptureAsync(),
    showSnapshot: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
