import { Platform } from 'react-native';

import { deviceServices, type DeviceServices } from '@/services/deviceServices';

import { apiBaseUrl } from './apiBaseUrl';
import { fakePush } from './fakePush';
import { fakeAppSwitcherService } from './services/fakeAppSwitcherService';
import { fakeBiometricService } from './services/fakeBiometricService';
import { fakeDatePicker } from './services/fakeDatePicker';
import { fakeOrientationService } from './services/fakeOrientationService';
import { fakeSecretStorage } from './services/fakeSecretStorage';
import { fakeSharingService } from './services/fakeSharingService';

const phoneServices: DeviceServices = { ...deviceServices, apiBaseUrl, push: fakePush };

const browserServices: DeviceServices = {
  ...phoneServices,
  appSwitcher: fakeAppSwitcherService,
  biometrics: fakeBiometricService,
  datePicker: fakeDatePicker,
  orientation: fakeOrientationService,
  secretStorage: fakeSecretStorage,
  sharing: fakeSharingService,
};

export const devServices = Platform.OS === 'web' ? browserServices : phoneServices;
