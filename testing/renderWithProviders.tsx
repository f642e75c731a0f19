import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import type { DeviceServices } from '@/services/deviceServices';

/** Returns the `wrapper` option of `render` and `renderHook`. A test passes only the services that it uses. */
export function createWrapper(services: Partial<DeviceServices> = {}) {
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services as DeviceServices}>
        <SheetHost>{children}</SheetHost>
        <ToastHost />
      </AppProviders>
    );
  };
}

export function renderWithProviders(element: ReactElement, services?: Partial<DeviceServices>) {
  return render(element, { wrapper: createWrapper(services) });
}
