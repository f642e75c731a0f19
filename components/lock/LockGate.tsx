import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { Fill } from '@/components/ui/Layout';
import { useServices } from '@/hooks/useServices';
import { selectIsContentHidden, useLockStore } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';

import { LockOverlay } from './LockOverlay';

/** Hides `children` under the lock. They stay mounted, so scroll positions and drafts survive. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const { appSwitcher } = useServices();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const isLockEnabled = useLockStore((state) => state.isEnabled === true);
  const isContentHidden = useLockStore(selectIsContentHidden);
  const isProtected = isSignedIn && isLockEnabled;
  const isCovered = isProtected && isContentHidden;

  useEffect(() => {
    if (!isProtected) return undefined;
    // The system may take its snapshot before the overlay has rendered.
    void appSwitcher.hideSnapshot();
    return () => void appSwitcher.showSnapshot();
  }, [appSwitcher, isProtected]);

  return (
    <Fill>
      <Content collapsable={false} aria-hidden={isCovered} $isCovered={isCovered}>
        {children}
      </Content>
      {isCovered && <LockOverlay />}
    </Fill>
  );
}

const Content = styled(Fill)<{ $isCovered: boolean }>`
  opacity: ${({ $isCovered }) => ($isCovered ? 0 : 1)};
`;
