import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import type { DeviceServices } from '@/services/deviceServices';
import { connectSession } from '@/store/connectSession';
import { useSessionStore } from '@/store/sessionStore';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

/** Builds the root component. The production and dev entry points differ only in `services`. */
export function createApp(services: DeviceServices): ComponentType {
  void connectSession(services);

  return function App(): ReactElement {
    const isRestored = useSessionStore((state) => state.isRestored);
    return (
      <AppProviders services={services}>
        <StatusBar style="auto" />
        <SheetHost>{isRestored && <RootNavigator />}</SheetHost>
        <ToastHost />
      </AppProviders>
    );
  };
}
