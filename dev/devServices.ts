import { deviceServices, type DeviceServices } from '@/services/deviceServices';
import { Platform } from 'react-native';

import { apiBaseUrl } from './apiBaseUrl';
import { fakeDatePicker } from './services/fakeDatePicker';
import { fakeOrientationService } from './services/fakeOrientationService';
import { fakeSecretStorage } from './services/fakeSecretStorage';
import { fakeSharingService } from './services/fakeSharingService';

const phoneServices: DeviceServices = { ...deviceServices, apiBaseUrl };

const browserServices: DeviceServices = {
  ...phoneServices,
  datePicker: fakeDatePicker,
  orientation: fakeOrientationService,
  secretStorage: fakeSecretStorage,
  sharing: fakeSharingService,
};

export const devServices = Platform.OS === 'web' ? browserServices : phoneServices;
