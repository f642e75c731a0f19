import type { Transaction } from '@/api/types';
import { i18n } from '@/locales/i18n';

/** Returns text such as "Dana R. · Register 2". The cashier comes first, so that truncation keeps the name. */
export function formatCashierLine(record: Pick<Transaction, 'cashier_name' | 'register_label'>): string {
  return `${record.cashier_name ?? i18n.t('common.noCashier')} · ${record.register_label}`;
}
