import { create } from 'zustand';

import type { Session } from '@/api/types';

/** Why the server ended the last session. */
export type SessionEndReason = 'sessionExpired' | 'accountDisabled';

interface SessionState {
  isRestored: boolean;
  session: { token: string; userId: string } | null;
  endReason: SessionEndReason | null;
  startSession: (session: Session) => void;
  endSession: (endReason: SessionEndReason | null) => void;
}

export const useSessionStore = create<SessionState>((set) => ({
  isRestored: false,
  session: null,
  endReason: null,
  startSession: ({ token, user }) => set({ session: { token, userId: user.id }, endReason: null }),
  endSession: (endReason) => set({ session: null, endReason }),
}));
