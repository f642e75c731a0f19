import { useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { PreviewPanel, type TestLogin } from './PreviewPanel';

const MIN_DESKTOP_SIDE_PIXELS = 600;
const DEFAULT_HINT = 'Choose one to fill in the sign-in form.';

export function isDesktopWindow(): boolean {
  return Platform.OS === 'web' && Math.min(window.innerWidth, window.innerHeight) >= MIN_DESKTOP_SIDE_PIXELS;
}

function fillInput(input: HTMLInputElement, text: string): void {
  // React ignores an input event that follows an assignment to `value`.
  input.setRangeText(text, 0, input.value.length);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Loads the same page in a phone-sized iframe, beside the preview's controls. */
export function PhoneFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [hint, setHint] = useState(DEFAULT_HINT);

  function handleSelectLogin({ phone, password }: TestLogin): void {
    const appDocument = frameRef.current?.contentDocument;
    const phoneInput = appDocument?.querySelector<HTMLInputElement>('input[autocomplete="tel"]');
    const passwordInput = appDocument?.querySelector<HTMLInputElement>('input[autocomplete="current-password"]');
    setHint(passwordInput ? DEFAULT_HINT : 'Sign out in Settings first.');
    if (!phoneInput || !passwordInput) return;
    fillInput(phoneInput, phone);
    fillInput(passwordInput, password);
    passwordInput.focus();
  }

  return (
    <div style={pageStyle}>
      <PreviewPanel
        hint={hint}
        onSelectLogin={handleSelectLogin}
        onRestart={() => frameRef.current?.contentWindow?.location.replace('/')}
      />
      <iframe
        ref={frameRef}
        title="Tillsight"
        src={window.location.href}
        allow="autoplay; clipboard-write"
        style={frameStyle}
      />
    </div>
  );
}

const pageStyle: CSSProperties = {
  flex: 1,
  display: 'flex',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'center',
  gap: '24px 64px',
  overflow: 'auto',
  background: '#E7E4DE',
};

const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, calc(100vh - 32px))',
  border: '6px solid #18181B',
  borderRadius: 36,
  boxShadow: '0 24px 60px rgba(0, 0, 0, 0.2)',
};
