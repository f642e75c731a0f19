import { useColorScheme } from 'react-native';

export const SYSTEM_ACCENT_COLOR = '#0A72F0';

const LIGHT_COLORS = {
  accent: SYSTEM_ACCENT_COLOR,
  panel: '#F2F2F5',
  control: '#DFDFE4',
  text: '#000000',
  secondaryText: '#5F5F66',
};
const DARK_COLORS = {
  accent: SYSTEM_ACCENT_COLOR,
  panel: '#2A2A2E',
  control: '#414147',
  text: '#FFFFFF',
  secondaryText: '#AEAEB5',
};

/** The colours of the imitated operating system, which differ from the app's theme on purpose. */
export function useSystemColors(): typeof LIGHT_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
