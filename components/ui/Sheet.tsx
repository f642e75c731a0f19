import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const TRANSITION_DURATION_MS = 240;
const BACKDROP_OPACITY = 0.5;

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A bottom sheet. It renders in `SheetHost`, because a native modal would draw above the lock.
 * Children mount when it opens and have no access to the screen's route. Keep the state of a text field inside the
 * children or in a store: props cross the portal one render late, which moves the cursor.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  // The animation library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : TRANSITION_DURATION_MS;
  // Mounting on open gives the top sheet the newest Android back handler, which runs first.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <Portal>
      <ThemeProvider theme={theme}>
        <Modal
          isVisible={isVisible}
          coverScreen={false}
          useNativeDriver
          deviceWidth={width}
          deviceHeight={height}
          backdropOpacity={BACKDROP_OPACITY}
          animationInTiming={durationMs}
          animationOutTiming={durationMs}
          backdropTransitionInTiming={durationMs}
          backdropTransitionOutTiming={durationMs}
          onBackButtonPress={panelProps.onClose}
          // The default backdrop is an unlabelled screen reader stop.
          customBackdrop={<Backdrop accessible={false} tabIndex={-1} onPress={() => panelProps.onClose()} />}
          onModalHide={() => setIsMounted(false)}
          style={styles.modal}
        >
          <SheetPanel {...panelProps} />
        </Modal>
      </ThemeProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });

const Backdrop = styled(Pressable)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.mediaBackground};
`;
