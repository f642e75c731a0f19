const LOCK_TIMEOUT_MS = 30_000;
const CLOCK_TOLERANCE_MS = 2000;
const MAX_FAILURE_COUNT = 3;

/** The outcome of one system prompt. `passcodeRequired` means that biometrics can't be used for now. */
export type PromptResult = 'success' | 'failure' | 'cancelled' | 'passcodeRequired';

/** The user can set the wall clock, and the monotonic clock may stop while the phone sleeps, so both are read. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface LockState {
  /** Null until the user has answered Biometric setup. */
  isEnabled: boolean | null;
  isLocked: boolean;
  appStatus: 'active' | 'inactive' | 'background';
  backgroundedAt: ClockReading | null;
  /** `due` means that the Lock screen opens a prompt without a tap. */
  promptStatus: 'idle' | 'due' | 'open';
  failureCount: number;
  isPasscodeOffered: boolean;
}

export type LockEvent =
  | { type: 'sessionRestored' }
  | { type: 'sessionChanged' }
  | { type: 'settingChanged'; isEnabled: boolean | null }
  | { type: 'appStatusChanged'; appStatus: LockState['appStatus']; now: ClockReading }
  | { type: 'promptOpened' }
  | { type: 'promptClosed'; result: PromptResult; now: ClockReading };

const UNLOCKED = { isLocked: false, promptStatus: 'idle', failureCount: 0, isPasscodeOffered: false } as const;

export const INITIAL_LOCK_STATE: LockState = {
  ...UNLOCKED,
  isEnabled: null,
  appStatus: 'active',
  backgroundedAt: null,
};

function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) > LOCK_TIMEOUT_MS;
}

function applyLock(state: LockState): LockState {
  if (!state.isEnabled) return state;
  return { ...state, isLocked: true, promptStatus: state.promptStatus === 'open' ? 'open' : 'due' };
}

function applyAppStatus(state: LockState, appStatus: LockState['appStatus'], now: ClockReading): LockState {
  if (appStatus === 'background') return { ...state, appStatus, backgroundedAt: state.backgroundedAt ?? now };
  if (appStatus === 'inactive') return { ...state, appStatus };
  const activeState = { ...state, appStatus, backgroundedAt: null };
  return state.backgroundedAt && hasTimedOut(state.backgroundedAt, now) ? applyLock(activeState) : activeState;
}

function applyPromptResult(state: LockState, result: PromptResult, now: ClockReading): LockState {
  // Android's passcode prompt backgrounds the app. Restarting the timeout keeps that from locking or prompting again.
  const backgroundedAt = state.backgroundedAt && now;
  if (result === 'success') return { ...state, ...UNLOCKED, backgroundedAt };
  if (!state.isLocked) return { ...state, promptStatus: 'idle' };

  const failureCount = state.failureCount + Number(result === 'failure');
  const isPasscodeOffered =
    state.isPasscodeOffered || result === 'passcodeRequired' || failureCount >= MAX_FAILURE_COUNT;
  return { ...state, promptStatus: 'idle', backgroundedAt, failureCount, isPasscodeOffered };
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'sessionRestored':
      return applyLock(state);
    case 'sessionChanged':
      return { ...state, ...UNLOCKED };
    case 'settingChanged':
      return { ...state, isEnabled: event.isEnabled };
    case 'appStatusChanged':
      return applyAppStatus(state, event.appStatus, event.now);
    case 'promptOpened':
      return { ...state, promptStatus: 'open' };
    case 'promptClosed':
      return applyPromptResult(state, event.result, event.now);
  }
}
