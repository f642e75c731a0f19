import { getErrorCode } from './errors';
import { httpClient } from './httpClient';
import type { Transaction, TransactionPage } from './types';

/** The largest number of ids that `fetchTransactions` accepts. */
export const TRANSACTION_BATCH_SIZE = 50;

export const transactionKeys = {
  all: ['transaction'] as const,
  byId: (transactionId: string) => ['transaction', transactionId] as const,
};

export async function fetchTransaction(transactionId: string): Promise<Transaction> {
  const response = await httpClient.get<Transaction>(`/transactions/${transactionId}`);
  return response.data;
}

/** Omits transactions that were deleted or are outside the user's stores. */
export async function fetchTransactions(transactionIds: string[]): Promise<Transaction[]> {
  const response = await httpClient.get<TransactionPage>('/transactions', { params: { ids: transactionIds } });
  return response.data.items;
}

/** True for a record that is missing or outside the user's stores, and for a malformed id. */
export function isAccessRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'not_found' || code === 'invalid_request';
}
