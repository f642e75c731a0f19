import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { queryClient } from '@/api/queryClient';
import { RecoveryScreen } from '@/components/ui/RecoveryScreen';
import { darkTheme, lightTheme } from '@/constants/theme';
import { ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import type { DeviceServices } from '@/services/deviceServices';

interface AppProvidersProps extends PropsWithChildren {
  services: DeviceServices;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: { ...DefaultTheme.colors, background: theme.colors.background },
  };

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider theme={theme}>
                {/* A cached record may have caused the error, so recovery starts from an empty cache. */}
                <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={() => queryClient.clear()}>
                  <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>
                </ErrorBoundary>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
