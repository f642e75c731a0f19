import type { CSSProperties, ReactElement } from 'react';

import { Logo } from '@/components/ui/Logo';
import { lightColors } from '@/constants/colors';
import type { LockMethod } from '@/services/biometricService';
import { formatPhoneNumber } from '@/utils/phoneNumber';

import { getFakeLockMethod, METHOD_TITLES, setFakeLockMethod } from './services/fakeBiometricService';
import testLogins from './testLogins.json';

export type TestLogin = (typeof testLogins)[number];

interface PreviewPanelProps {
  hint: string;
  onSelectLogin: (login: TestLogin) => void;
  onRestart: () => void;
}

/** The test accounts and the simulated phone's controls. */
export function PreviewPanel({ hint, onSelectLogin, onRestart }: PreviewPanelProps): ReactElement {
  function handleMethodChange(method: LockMethod): void {
    setFakeLockMethod(method);
    onRestart();
  }

  return (
    <aside style={styles.panel}>
      <h1 style={styles.title}>
        <Logo size={36} /> Tillsight preview
      </h1>
      <h2 style={styles.heading}>Test accounts</h2>
      <span role="status" style={styles.caption}>
        {hint}
      </span>
      {testLogins.map((login) => (
        <button key={login.phone} style={styles.control} onClick={() => onSelectLogin(login)}>
          <span style={styles.row}>
            <strong>{login.name}</strong>
            <span style={styles.description}>{login.description}</span>
          </span>
          <span style={styles.caption}>
            {formatPhoneNumber(login.phone)} · {login.password}
          </span>
        </button>
      ))}
      <h2 style={styles.heading}>Simulated phone</h2>
      <div style={styles.row}>
        <select
          aria-label="Screen lock"
          defaultValue={getFakeLockMethod()}
          onChange={(event) => handleMethodChange(event.target.value as LockMethod)}
          style={{ ...styles.control, flex: 1 }}
        >
          {Object.entries(METHOD_TITLES).map(([method, title]) => (
            <option key={method} value={method}>
              {title}
            </option>
          ))}
        </select>
        <button style={styles.control} onClick={onRestart}>
          Restart app
        </button>
      </div>
    </aside>
  );
}

const styles = {
  panel: {
    display: 'grid',
    gap: 8,
    width: 300,
    font: '14px/1.5 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    color: lightColors.textPrimary,
  },
  title: { display: 'flex', alignItems: 'center', gap: 10, margin: 0, fontSize: 22, letterSpacing: -0.4 },
  heading: { margin: '14px 0 0', fontSize: 11, letterSpacing: 0.8, textTransform: 'uppercase' },
  caption: { fontSize: 12, color: '#565D6B' },
  description: { fontSize: 12, fontWeight: 600, color: lightColors.primaryText },
  row: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  control: {
    minHeight: 42,
    padding: '9px 14px',
    border: 0,
    borderRadius: 14,
    background: lightColors.surface,
    color: 'inherit',
    font: 'inherit',
    textAlign: 'left',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
