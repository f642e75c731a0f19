import type { CSSProperties, ReactElement } from 'react';
import { Platform } from 'react-native';

const MIN_DESKTOP_SIDE_PIXELS = 600;

export function isDesktopWindow(): boolean {
  return Platform.OS === 'web' && Math.min(window.innerWidth, window.innerHeight) >= MIN_DESKTOP_SIDE_PIXELS;
}

/** Loads the same page in a phone-sized iframe. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={pageStyle}>
      <iframe title="Tillsight" src={window.location.href} allow="autoplay; clipboard-write" style={frameStyle} />
    </div>
  );
}

const pageStyle: CSSProperties = { flex: 1, display: 'grid', placeItems: 'center', background: '#E7E4DE' };

const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, calc(100vh - 32px))',
  border: '6px solid #18181B',
  borderRadius: 36,
  boxShadow: '0 24px 60px rgba(0, 0, 0, 0.2)',
};
