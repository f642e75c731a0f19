import { PortalProvider } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { Fill } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { useLockMethod } from '@/hooks/lock/useLockMethod';
import { useLockStore } from '@/store/lockStore';

import { LockScreen } from './LockScreen';

/** Covers the app with the Lock screen or, in the app switcher, with the logo. */
export function LockOverlay(): ReactElement {
  const isLocked = useLockStore((state) => state.isLocked);
  const method = useLockMethod();

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    // The newest handler runs first, so Android's Back reaches neither the sheets nor the navigator.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <Backdrop aria-modal style={StyleSheet.absoluteFill}>
      <StatusBar style="auto" />
      {isLocked && method ? (
        // The app's sheet host is beneath this overlay, so the sign-out sheet needs its own.
        <PortalProvider>
          <LockScreen method={method} />
        </PortalProvider>
      ) : (
        <LogoContainer>
          <Logo size={96} />
        </LogoContainer>
      )}
    </Backdrop>
  );
}

const Backdrop = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

const LogoContainer = styled(Fill)`
  align-items: center;
  justify-content: center;
`;
