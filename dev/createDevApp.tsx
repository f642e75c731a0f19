import type { ComponentType, ReactElement } from 'react';

import { createApp } from '@/app/createApp';

import { devServices } from './devServices';
import { NotificationBanner } from './system/NotificationBanner';
import { SystemDialog } from './system/SystemDialog';

/** Builds the app on the dev services, with the fakes' system UI drawn above it. */
export function createDevApp(): ComponentType {
  const App = createApp(devServices);
  return function DevApp(): ReactElement {
    return (
      <>
        <App />
        <SystemDialog />
        <NotificationBanner />
      </>
    );
  };
}
