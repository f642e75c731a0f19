import type { TFunction } from 'i18next';

import type { AlertType, CashierStats, CurrencyAmount } from '@/api/types';
import { formatAmount } from '@/utils/money';

/** The server labels no cashier below this ratio, so a typical one at or above it failed the significance test. */
const MIN_UNUSUAL_RATE_RATIO = 2;
const SEPARATOR = ' · ';

export const CONTEXT_PERIOD_DAYS = 30;

/** Rounds down, so that a ratio is never overstated. */
export function formatRateRatio(rateRatio: number): string {
  return `${(Math.floor(rateRatio * 10) / 10).toFixed(1)}×`;
}

/** Omits amounts of 0, which is what no-sales add up to. */
export function formatAmounts(amounts: CurrencyAmount[]): string[] {
  return amounts
    .filter((amount) => amount.amount_cents !== 0)
    .map((amount) => formatAmount(amount.amount_cents, amount.currency));
}

/** Returns why `stats` has no ratio, or why its high ratio has no label. */
export function getComparisonNote(t: TFunction, stats: CashierStats): string | undefined {
  if (stats.assessment === 'too_few_transactions') return t('patterns.notes.tooFewTransactions');
  if (stats.assessment === 'no_other_cashiers') return t('patterns.notes.noOtherCashiers');
  if (stats.rate_ratio === null) return t('patterns.notes.noneForOthers');
  const couldBeChance = stats.assessment === 'typical' && stats.rate_ratio >= MIN_UNUSUAL_RATE_RATIO;
  return couldBeChance ? t('patterns.notes.couldBeChance') : undefined;
}

/** Returns text such as "14 voids in 452 transactions · $388.12". */
export function describeCounts(t: TFunction, stats: CashierStats, alertType: AlertType | undefined): string {
  const alerts = t(`patterns.counts.${alertType ?? 'all'}`, { count: stats.alert_count });
  const transactions = t('patterns.transactions', { count: stats.transaction_count });
  const flagged = stats.flagged_transaction_count;
  const counts =
    flagged === stats.alert_count
      ? t('patterns.alertsInTransactions', { alerts, transactions })
      : t('patterns.alertsInFlaggedTransactions', { alerts, flagged, transactions });
  return [counts, ...formatAmounts(stats.amounts)].join(SEPARATOR);
}

/** Returns text such as "14 voids in 30 days, 3.1× other cashiers". An inactive cashier has no `stats`. */
export function describeContext(
  t: TFunction,
  stats: CashierStats | undefined,
  alertType: AlertType | undefined,
): string {
  const alerts = t(`patterns.counts.${alertType ?? 'all'}`, { count: stats?.alert_count ?? 0 });
  const summary = t('patterns.context.count', { alerts, days: CONTEXT_PERIOD_DAYS });
  if (!stats || stats.alert_count === 0) return summary;
  const comparison =
    stats.rate_ratio === null
      ? summary
      : t('patterns.context.ratio', { summary, ratio: formatRateRatio(stats.rate_ratio) });
  return [comparison, getComparisonNote(t, stats)].filter(Boolean).join(SEPARATOR);
}
