import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactElement } from 'react';

import { useSheetStore } from '@/store/sheetStore';

import { Fill } from './Layout';

/** Draws every `Sheet` above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useSheetStore((state) => state.sheetIds.length > 0);
  return (
    <Fill collapsable={false}>
      <PortalProvider>
        <Fill collapsable={false} aria-hidden={hasOpenSheet}>
          {children}
        </Fill>
      </PortalProvider>
    </Fill>
  );
}
