import { getErrorCode } from '@/api/errors';
import { deleteSession } from '@/api/session';
import type { SecretStorage } from '@/services/secretStorage';
import { createTaskQueue } from '@/utils/taskQueue';

const STORAGE_KEY = 'pending_sign_outs';

const enqueueUpdate = createTaskQueue();

async function readTokens(secretStorage: SecretStorage): Promise<string[]> {
  // Android rejects every read of an item that its keystore can't decrypt, until the item is overwritten.
  const json = await secretStorage.getItem(STORAGE_KEY).catch(() => null);
  return JSON.parse(json ?? '[]');
}

function updateTokens(secretStorage: SecretStorage, update: (tokens: string[]) => string[]): Promise<void> {
  return enqueueUpdate(async () => {
    await secretStorage.setItem(STORAGE_KEY, JSON.stringify(update(await readTokens(secretStorage))));
  });
}

/** Ends each queued session on the server, which stops its pushes. A token stays queued until the server answers. */
export async function sendPendingSignOuts(secretStorage: SecretStorage): Promise<void> {
  for (const token of await readTokens(secretStorage)) {
    try {
      await deleteSession(token);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'unauthenticated' && code !== 'account_disabled') return;
    }
    await updateTokens(secretStorage, (tokens) => tokens.filter((queuedToken) => queuedToken !== token));
  }
}

/** Resolves once `token` is queued, without waiting for the server. */
export async function enqueueSignOut(secretStorage: SecretStorage, token: string): Promise<void> {
  await updateTokens(secretStorage, (tokens) => [...tokens, token]);
  void sendPendingSignOuts(secretStorage);
}
