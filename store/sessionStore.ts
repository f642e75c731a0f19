import { create } from 'zustand';

/** Why the server ended the last session. */
export type SessionEndReason = 'sessionExpired' | 'accountDisabled';

export interface ActiveSession {
  token: string;
  userId: string;
}

interface SessionState {
  /** False until the stored session, lock setting and cache have been read. */
  isRestored: boolean;
  session: ActiveSession | null;
  endReason: SessionEndReason | null;
}

/** Only `session/lifecycle.ts` changes `session` and `endReason`. */
export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null, endReason: null }));
