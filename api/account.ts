import { httpClient } from './httpClient';
import type { Account } from './types';

export const accountKey = ['account'] as const;

export async function fetchAccount(): Promise<Account> {
  const response = await httpClient.get<Account>('/me');
  return response.data;
}
