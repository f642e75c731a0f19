import type { Store } from '@/api/types';
import { DEFAULT_MINOR_UNIT_DIGITS, formatAmount, getMinorUnitDigits } from '@/utils/money';

/** Returns the distinct currencies of the stores in `storeIds`, or of all `stores` when it is empty. */
export function listCurrencies(stores: Store[], storeIds: string[]): string[] {
  const selectedStores = storeIds.length === 0 ? stores : stores.filter((store) => storeIds.includes(store.id));
  return [...new Set(selectedStores.flatMap((store) => store.currency ?? []))];
}

/** Omits a fraction that is zero: "$5" instead of "$5.00". */
export function formatShortAmount(amountCents: number, currency: string): string {
  return formatAmount(amountCents, currency).replace(/\.0+$/, '');
}

/**
 * The server compares minor units, so 500 is "$5+" in USD and "¥500+" in JPY. The label has one figure for each size of
 * minor unit in `currencies`, without a symbol when several currencies share it.
 */
export function formatMinimumAmount(amountCents: number, currencies: string[], separator = ' / '): string {
  const digitCounts = currencies.length > 0 ? currencies.map(getMinorUnitDigits) : [DEFAULT_MINOR_UNIT_DIGITS];
  const labels = [...new Set(digitCounts)].map((digitCount) => {
    const [currency, ...others] = currencies.filter((code) => getMinorUnitDigits(code) === digitCount);
    return currency && others.length === 0 ? formatShortAmount(amountCents, currency) : amountCents / 10 ** digitCount;
  });
  return labels.map((label) => `${label}+`).join(separator);
}
