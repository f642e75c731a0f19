import type { AlertType, JournalEvent, ReceiptLine, Tender, Transaction } from '@/api/types';
import { i18n } from '@/locales/i18n';

import { getAlertType } from './journal';
import { formatAmount, formatMills } from './money';

const NO_ITEMS_ROW_ID = 'noItems';

/** One displayed row of a receipt. Amounts are formatted as the register sent them, never recomputed. */
export interface ReceiptRow {
  id: string;
  kind: 'line' | 'noItems' | 'tax' | 'total' | 'tender';
  title: string;
  caption?: string;
  amount?: string;
  alertType?: AlertType;
}

function getLineDescription(line: ReceiptLine): string {
  return line.description.trim() || i18n.t('transaction.receipt.unnamedItem');
}

function formatUnitPrice(line: ReceiptLine, currency: string): string {
  const price =
    line.unit_price_mills === null
      ? formatAmount(line.unit_price_cents, currency)
      : formatMills(line.unit_price_mills, currency);
  if (line.original_price_cents === null) return i18n.t('transaction.receipt.unitPrice', { price });
  const originalPrice = formatAmount(line.original_price_cents, currency);
  return i18n.t('transaction.receipt.changedUnitPrice', { price, originalPrice });
}

function buildLineRow(line: ReceiptLine, currency: string): ReceiptRow {
  return {
    id: line.id,
    kind: 'line',
    title: `${line.qty} × ${getLineDescription(line)}`,
    caption: formatUnitPrice(line, currency),
    amount: formatAmount(line.line_total_cents, currency),
    alertType: getAlertType(line.flag),
  };
}

function buildNoItemsRow(): ReceiptRow {
  return {
    id: NO_ITEMS_ROW_ID,
    kind: 'noItems',
    title: i18n.t('transaction.receipt.noItems'),
    caption: i18n.t('transaction.receipt.noItemsHelp'),
  };
}

function buildSumRow(kind: 'tax' | 'total', amountCents: number, currency: string): ReceiptRow {
  return { id: kind, kind, title: i18n.t(`transaction.receipt.${kind}`), amount: formatAmount(amountCents, currency) };
}

function buildTenderRow(tender: Tender, totalCents: number, currency: string): ReceiptRow {
  // On a refund, negative cash is the payout.
  const isChange = tender.kind === 'cash' && tender.amount_cents < 0 && totalCents >= 0;
  return {
    id: tender.id,
    kind: 'tender',
    title: i18n.t(`transaction.receipt.tenders.${isChange ? 'change' : tender.kind}`),
    amount: formatAmount(tender.amount_cents, currency),
  };
}

export function buildReceiptRows({ lines, tenders, tax_cents, total_cents, currency }: Transaction): ReceiptRow[] {
  return [
    ...(lines.length === 0 ? [buildNoItemsRow()] : lines.map((line) => buildLineRow(line, currency))),
    ...(tax_cents === null ? [] : [buildSumRow('tax', tax_cents, currency)]),
    buildSumRow('total', total_cents, currency),
    ...tenders.map((tender) => buildTenderRow(tender, total_cents, currency)),
  ];
}

/** Returns the id of the row that shows `event`. The journal doesn't link tenders, so they pair up in order. */
export function getReceiptRowId(event: JournalEvent, transaction: Transaction): string | undefined {
  if (event.receipt_line_id !== null) return event.receipt_line_id;
  if (event.kind === 'tender') {
    const tenderEvents = transaction.journal_events.filter(({ kind }) => kind === 'tender');
    return transaction.tenders[tenderEvents.indexOf(event)]?.id;
  }
  return transaction.lines.length === 0 ? NO_ITEMS_ROW_ID : undefined;
}
