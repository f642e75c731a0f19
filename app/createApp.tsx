import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { LockGate } from '@/components/lock/LockGate';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAlertRequests } from '@/hooks/push/useAlertRequests';
import type { DeviceServices } from '@/services/deviceServices';
import { initializeApp } from '@/store/initializeApp';
import { useSessionStore } from '@/store/sessionStore';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

/** Builds the root component. The production and dev entry points differ only in `services`. */
export function createApp(services: DeviceServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  void services.orientation.setOrientation('portrait');
  void initializeApp(services);

  return function App(): ReactElement | null {
    const isRestored = useSessionStore((state) => state.isRestored);
    useAlertRequests(services.push);
    useEffect(() => {
      if (isRestored) SplashScreen.hide();
    }, [isRestored]);

    // Nothing renders before the lock state is known.
    if (!isRestored) return null;
    return (
      <AppProviders services={services}>
        <StatusBar style="auto" />
        <LockGate>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
          <ToastHost />
        </LockGate>
      </AppProviders>
    );
  };
}
