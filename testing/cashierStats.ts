import type { CashierStats } from '@/api/types';

import { STORE_ID } from './builders';
import { mockApi } from './mockApi';

export function buildCashierStats(overrides: Partial<CashierStats> = {}): CashierStats {
  return {
    cashier: { id: 'cashier-1', name: 'Dana R.', pos_code: '0417', store_id: STORE_ID, store_name: 'Lakeview #114' },
    from: '2026-12-11',
    transaction_count: 452,
    flagged_transaction_count: 14,
    other_transaction_count: 2010,
    other_flagged_transaction_count: 20,
    alert_count: 14,
    amounts: [{ currency: 'USD', amount_cents: 38812 }],
    rate_ratio: 3.11,
    assessment: 'unusually_high',
    ...overrides,
  };
}

export function mockCashierStats(items: CashierStats[]) {
  const amounts = [{ currency: 'USD', amount_cents: 231800 }];
  mockApi.onGet('/cashiers/stats').reply(200, { items, next_cursor: null, alert_count: 1212, amounts });
}
