import Constants from 'expo-constants';

import { appSwitcherService, type AppSwitcherService } from './appSwitcherService';
import { biometricService, type BiometricService } from './biometricService';
import { datePicker, type DatePickerService } from './datePicker';
import { orientationService, type OrientationService } from './orientationService';
import { pushService, type PushService } from './pushService';
import { secretStorage, type SecretStorage } from './secretStorage';
import { sharingService, type SharingService } from './sharingService';

/** Everything that an entry point hands to `createApp`. */
export interface DeviceServices {
  apiBaseUrl: string;
  appSwitcher: AppSwitcherService;
  biometrics: BiometricService;
  datePicker: DatePickerService;
  orientation: OrientationService;
  push: PushService;
  secretStorage: SecretStorage;
  sharing: SharingService;
}

export const deviceServices: DeviceServices = {
  apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
  appSwitcher: appSwitcherService,
  biometrics: biometricService,
  datePicker,
  orientation: orientationService,
  push: pushService,
  secretStorage,
  sharing: sharingService,
};
