import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { TestUser } from './accounts';
import { API_URL } from './addresses';

interface TestTransaction {
  id: string;
  clips: { id: string }[];
}

export const EVIDENCE_TITLE = 'Carton voided after handover';

/** Creates a package with every clip of `transaction` through the API. */
export async function createEvidence(
  request: APIRequestContext,
  user: TestUser,
  transaction: TestTransaction,
  overrides = {},
) {
  async function post(path: string, data: unknown, headers = {}) {
    return (await request.post(API_URL + path, { data, headers, failOnStatusCode: true })).json();
  }
  const { token } = await post('/auth/login', { phone: user.phone, password: user.password });
  const headers = { Authorization: `Bearer ${token}` };
  const input = {
    id: randomUUID(),
    transaction_id: transaction.id,
    title: EVIDENCE_TITLE,
    note: 'The carton is scanned and handed over, then voided before payment.',
    clip_ids: transaction.clips.map((clip) => clip.id),
    expires_in_days: 30,
    ...overrides,
  };
  const { id, url } = await post('/evidence', input, headers);
  return { id, url, revoke: () => post(`/evidence/${id}/revoke`, undefined, headers) };
}
