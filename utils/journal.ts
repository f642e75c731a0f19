import type { AlertType, JournalEvent, ReceiptLine } from '@/api/types';

type EventKindOrLineFlag = JournalEvent['kind'] | ReceiptLine['flag'];

const ALERT_TYPES_BY_KIND: Partial<Record<EventKindOrLineFlag, AlertType>> = {
  no_sale: 'no_sale',
  void: 'void',
  refund: 'refund',
  override: 'price_override',
};

/** Returns the type of the alert that `kind` raises, or undefined when it raises none. */
export function getAlertType(kind: EventKindOrLineFlag): AlertType | undefined {
  return ALERT_TYPES_BY_KIND[kind];
}

export function isFlaggedEvent(event: JournalEvent): boolean {
  return getAlertType(event.kind) !== undefined;
}
