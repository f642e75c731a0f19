const LOCALE = 'en-US';
export const DEFAULT_MINOR_UNIT_DIGITS = 2;

// ISO 4217 exponents other than 2. Intl reports display digits instead, which differ by platform (IDR, HUF, IQD).
const CURRENCIES_BY_MINOR_UNIT_DIGITS: [number, string[]][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' ')],
  [3, 'BHD IQD JOD KWD LYD OMR TND'.split(' ')],
  [4, ['CLF', 'UYW']],
];

// Constructing an Intl.NumberFormat is a native call on Hermes, too slow to repeat for each list row.
const formatters = new Map<string, Intl.NumberFormat>();

/** Returns the number of decimal digits in the minor unit of `currency`: 2 for USD, 0 for JPY. */
export function getMinorUnitDigits(currency: string): number {
  const entry = CURRENCIES_BY_MINOR_UNIT_DIGITS.find(([, currencies]) => currencies.includes(currency));
  return entry?.[0] ?? DEFAULT_MINOR_UNIT_DIGITS;
}

function formatScaledInteger(value: number, digits: number, currency: string): string {
  const key = `${currency}:${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(value / 10 ** digits);
}

/** Formats `amountCents`, which is in the minor unit of `currency`. */
export function formatAmount(amountCents: number, currency: string): string {
  return formatScaledInteger(amountCents, getMinorUnitDigits(currency), currency);
}

/** Formats `amountMills`, which is in tenths of the minor unit of `currency`. */
export function formatMills(amountMills: number, currency: string): string {
  return formatScaledInteger(amountMills, getMinorUnitDigits(currency) + 1, currency);
}
