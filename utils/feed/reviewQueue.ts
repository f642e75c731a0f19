import type { Alert } from '@/api/types';

export function hasReadyClip(alert: Alert): boolean {
  return alert.clip_status === 'ready';
}

/**
 * Returns the alerts of the transactions that follow `transactionId`, or all of `alerts` when it isn't among them.
 * A transaction's position is that of its first alert, so interleaved transactions are visited once.
 */
export function listAlertsAfter(alerts: Alert[], transactionId: string): Alert[] {
  const index = alerts.findIndex((alert) => alert.transaction_id === transactionId);
  const passedTransactionIds = new Set(alerts.slice(0, index + 1).map((alert) => alert.transaction_id));
  return alerts.filter((alert) => !passedTransactionIds.has(alert.transaction_id));
}
