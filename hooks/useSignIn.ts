import { useMutation } from '@tanstack/react-query';

import { getErrorCode, isConnectionError } from '@/api/errors';
import { createSession } from '@/api/session';
import type { Credentials } from '@/api/types';
import { eraseDisabledAccount, startSession } from '@/store/session/lifecycle';
import { useSessionStore, type SessionEndReason } from '@/store/sessionStore';

import { useServices } from './useServices';

type SignInFailure = SessionEndReason | 'invalidCredentials' | 'tooManyAttempts' | 'noConnection' | 'server';

interface SignIn {
  signIn: (credentials: Credentials) => void;
  isPending: boolean;
  /** Why the last attempt failed or, before any attempt, why the last session ended. */
  failure: SignInFailure | null;
}

function classifyError(error: unknown): SignInFailure {
  if (isConnectionError(error)) return 'noConnection';
  switch (getErrorCode(error)) {
    case 'invalid_credentials':
    case 'invalid_request':
      return 'invalidCredentials';
    case 'account_disabled':
      return 'accountDisabled';
    case 'too_many_attempts':
      return 'tooManyAttempts';
    default:
      return 'server';
  }
}

export function useSignIn(): SignIn {
  const services = useServices();
  const endReason = useSessionStore((state) => state.endReason);
  const mutation = useMutation({
    mutationFn: async (credentials: Credentials) => startSession(services, await createSession(credentials)),
    onError: (error, { phone }) => {
      if (getErrorCode(error) === 'account_disabled') void eraseDisabledAccount(services, phone);
    },
    // Drops the mutation, whose variables hold the password, when the form unmounts.
    gcTime: 0,
  });

  const attemptFailure = mutation.isError ? classifyError(mutation.error) : null;
  return {
    signIn: mutation.mutate,
    isPending: mutation.isPending,
    failure: mutation.isIdle ? endReason : attemptFailure,
  };
}
