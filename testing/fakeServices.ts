export const DEVICE_TOKEN = { token: 'device-token-1', platform: 'ios' };

/** Builds the services of a phone with Face ID and notification permission. */
export function buildFakeServices() {
  const secrets = new Map<string, string>();
  const mockAsync = (value?: unknown) => jest.fn().mockResolvedValue(value);
  const mockSubscription = () => jest.fn().mockReturnValue(jest.fn());
  return {
    apiBaseUrl: 'https://tillsight.test',
    appSwitcher: { hideSnapshot: mockAsync(), showSnapshot: mockAsync() },
    biometrics: { getLockMethod: mockAsync('faceId'), authenticate: mockAsync('success') },
    orientation: { setOrientation: mockAsync() },
    push: {
      requestPermission: mockAsync(),
      hasPermission: mockAsync(true),
      openSystemSettings: mockAsync(),
      register: mockAsync(DEVICE_TOKEN),
      unregister: mockAsync(),
      onTokenChange: mockSubscription(),
      onReceive: mockSubscription(),
      onTap: mockSubscription(),
    },
    secretStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    sharing: {
      shareLink: mockAsync(),
      downloadFile: mockAsync('file:///cache/evidence.zip'),
      shareZip: mockAsync(),
      deleteDownloads: jest.fn(),
    },
  };
}
