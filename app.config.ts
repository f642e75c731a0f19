import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings of one organization's build to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's HTTPS address, such as https://tillsight.example.com; got "${apiBaseUrl}".`,
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    extra: { apiBaseUrl: apiBaseUrl.replace(/\/+$/, '') },
  };
}
