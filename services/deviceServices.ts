import Constants from 'expo-constants';

import { datePicker, type DatePickerService } from './datePicker';
import { orientationService, type OrientationService } from './orientationService';
import { secretStorage, type SecretStorage } from './secretStorage';
import { sharingService, type SharingService } from './sharingService';

/** Everything that an entry point hands to `createApp`. */
export interface DeviceServices {
  apiBaseUrl: string;
  datePicker: DatePickerService;
  orientation: OrientationService;
  secretStorage: SecretStorage;
  sharing: SharingService;
}

export const deviceServices: DeviceServices = {
  apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
  datePicker,
  orientation: orientationService,
  secretStorage,
  sharing: sharingService,
};
