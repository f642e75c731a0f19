import { addSeconds } from 'date-fns';

import type { JournalEvent, Transaction } from '@/api/types';
import { buildMarkers } from '@/utils/player/markers';

import { buildAlert, buildClip, buildJournalEvent, buildReceiptLine, buildTransaction } from './builders';

/** Returns the time at `offsetSeconds` in the default 45 s clip. */
export function getTimeAtOffset(offsetSeconds: number) {
  return addSeconds(buildClip().starts_at, offsetSeconds).toISOString();
}

export function buildEventAt(kind: JournalEvent['kind'], offsetSeconds: number, lineId: string | null = null) {
  return buildJournalEvent({ kind, at: getTimeAtOffset(offsetSeconds), receipt_line_id: lineId });
}

export function buildMarkerAt(kind: JournalEvent['kind'], offsetSeconds: number) {
  return buildMarkers([buildEventAt(kind, offsetSeconds)], buildClip())[0];
}

/** A sale whose second line is voided 18 s into its clip. */
export function buildVoidedSale(overrides: Partial<Transaction> = {}) {
  return buildTransaction({
    lines: [
      buildReceiptLine({ id: 'coffee' }),
      buildReceiptLine({ id: 'carton', description: 'Carton', flag: 'void' }),
    ],
    tenders: [{ id: 'cash', kind: 'cash', amount_cents: 179 }],
    journal_events: [
      buildEventAt('scan', 4, 'coffee'),
      buildEventAt('scan', 10, 'carton'),
      buildEventAt('void', 18, 'carton'),
      buildEventAt('tender', 35),
    ],
    alerts: [buildAlert({ id: 'alert-1' })],
    clips: [buildClip()],
    ...overrides,
  });
}
