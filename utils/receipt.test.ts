import { buildReceiptLine, buildTransaction } from '@/testing/builders';
import { buildEventAt } from '@/testing/playerBuilders';

import { buildReceiptRows, getReceiptRowId } from './receipt';

function buildLineRow(line) {
  return buildReceiptRows(buildTransaction({ lines: [buildReceiptLine(line)] }))[0];
}

describe('buildReceiptRows', () => {
  it('shows fuel with its fractional quantity and its price in mills', () => {
    const row = buildLineRow({
      description: 'Unleaded',
      qty: '12.345',
      unit_price_mills: 3499,
      line_total_cents: 4320,
    });

    expect(row).toMatchObject({ title: '12.345 × Unleaded', caption: '$3.499 each', amount: '$43.20' });
  });

  it('shows a reversing line, an overpayment and change as the register sent them', () => {
    const transaction = buildTransaction({
      lines: [buildReceiptLine(), buildReceiptLine({ line_total_cents: -179, flag: 'void' })],
      tax_cents: 23,
      total_cents: 1590,
      tenders: [
        { id: 'payment', kind: 'cash', amount_cents: 2000 },
        { id: 'change', kind: 'cash', amount_cents: -410 },
      ],
    });

    expect(buildReceiptRows(transaction)).toMatchObject([
      { amount: '$1.79', alertType: undefined },
      { amount: '-$1.79', alertType: 'void' },
      { title: 'Tax', amount: '$0.23' },
      { title: 'Total', amount: '$15.90' },
      { title: 'Cash', amount: '$20.00' },
      { title: 'Change', amount: '-$4.10' },
    ]);
  });

  it('labels the cash payout of a refund as cash', () => {
    const transaction = buildTransaction({
      total_cents: -410,
      tenders: [{ id: 'payout', kind: 'cash', amount_cents: -410 }],
    });

    expect(buildReceiptRows(transaction).at(-1)).toMatchObject({ title: 'Cash', amount: '-$4.10' });
  });

  it('shows the original price of an overridden line', () => {
    const row = buildLineRow({ flag: 'override', unit_price_cents: 100, original_price_cents: 349 });

    expect(row).toMatchObject({ caption: '$1.00 each, was $3.49', alertType: 'price_override' });
  });

  it('names a line whose description is blank', () => {
    expect(buildLineRow({ description: ' ' }).title).toBe('1 × Unnamed item');
  });

  it('shows a negative total in a currency without minor units', () => {
    const rows = buildReceiptRows(buildTransaction({ total_cents: -1500, currency: 'JPY' }));

    expect(rows.at(-1)).toMatchObject({ title: 'Total', amount: '-¥1,500' });
  });
});

describe('getReceiptRowId', () => {
  it('pairs the tender events of a split payment with the tenders in order', () => {
    const transaction = buildTransaction({
      journal_events: [buildEventAt('tender', 10), buildEventAt('tender', 20)],
      tenders: [
        { id: 'cash', kind: 'cash', amount_cents: 100 },
        { id: 'card', kind: 'card', amount_cents: 79 },
      ],
    });

    expect(transaction.journal_events.map((event) => getReceiptRowId(event, transaction))).toEqual(['cash', 'card']);
  });
});
