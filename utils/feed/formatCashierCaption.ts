import type { Cashier } from '@/api/types';

/** Distinguishes cashiers who share a name. */
export function formatCashierCaption(cashier: Cashier): string {
  return `${cashier.store_name} · ${cashier.pos_code}`;
}
