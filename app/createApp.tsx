import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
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
  void initializeApp(services);

  return function App(): ReactElement | null {
    const isRestored = useSessionStore((state) => state.isRestored);
    const [isIconFontLoaded, iconFontError] = useFonts(Feather.font);
    const isReady = isRestored && (isIconFontLoaded || iconFontError !== null);
    useAlertRequests(services.push);

    // Android's orientation belongs to the activity, which can be created again while this module stays loaded.
    useEffect(() => void services.orientation.setOrientation('portrait'), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    // Nothing renders before the lock state is known.
    if (!isReady) return null;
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
