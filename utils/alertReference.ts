import type { AlertType } from '@/api/types';
import { ALERT_TYPES } from '@/constants/alertTypes';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ALERT_LINK_PATTERN = /^[^?#]*\/alerts\/([^/?#]+)\/?([?#].*)?$/;

export interface PushPayload {
  alertId: string;
  type: AlertType;
  storeName: string;
  amountCents: number;
}

/** Validates a notification's custom data. `alertId` becomes part of a request path, so it must be a UUID. */
export function isPushPayload(data: unknown): data is PushPayload {
  const { alertId, type, storeName, amountCents } = (data ?? {}) as Record<string, unknown>;
  return (
    typeof alertId === 'string' &&
    UUID_PATTERN.test(alertId) &&
    ALERT_TYPES.includes(type as AlertType) &&
    typeof storeName === 'string' &&
    Number.isInteger(amountCents)
  );
}

/** Returns the id in a `tillsight://alerts/{id}` link, or null for any other `url`. */
export function parseAlertLink(url: string): string | null {
  const alertId = ALERT_LINK_PATTERN.exec(url.toLowerCase())?.[1] ?? '';
  return UUID_PATTERN.test(alertId) ? alertId : null;
}
