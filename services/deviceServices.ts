import Constants from 'expo-constants';

import { secretStorage, type SecretStorage } from './secretStorage';

/** Everything that an entry point hands to `createApp`. */
export interface DeviceServices {
  apiBaseUrl: string;
  secretStorage: SecretStorage;
}

export const deviceServices: DeviceServices = {
  apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl,
  secretStorage,
};
