import type { AlertType, Cashier, QueryParams, Store, StreamAlert } from '@/api/types';
import { getDateBounds, type DateRange } from '@/utils/dateRange';
import { getStoreDate } from '@/utils/storeTime';

/** The largest number of ids that the `stores` parameter accepts. */
export const MAX_SELECTED_STORE_COUNT = 100;

export const FEED_DATE_PRESETS = ['today', 'last7Days', 'last30Days', 'custom'] as const;

/** An empty list matches every value. */
export interface FeedFilters {
  view: 'all' | 'toReview';
  types: AlertType[];
  cashier: Cashier | null;
  storeIds: string[];
  dates: DateRange;
  minAmountCents: number;
}

export type FilterParams = QueryParams<'countAlerts'>;

/** The fields that the filters test, which both feed rows and stream events have. */
type FilterableAlert = StreamAlert & { store_id: string };

export const DEFAULT_FILTERS: FeedFilters = {
  view: 'all',
  types: [],
  cashier: null,
  storeIds: [],
  dates: { preset: 'last7Days' },
  minAmountCents: 0,
};

/** Counts the fields of the filter sheet that differ from their defaults. */
export function countActiveFilters({ types, cashier, storeIds, dates, minAmountCents }: FeedFilters): number {
  const hasDefaultDates = dates.preset === DEFAULT_FILTERS.dates.preset;
  const activeFlags = [types.length > 0, cashier !== null, storeIds.length > 0, !hasDefaultDates, minAmountCents > 0];
  return activeFlags.filter(Boolean).length;
}

export function toFilterParams(filters: FeedFilters, stores: Store[]): FilterParams {
  return {
    status: filters.view === 'toReview' ? 'new' : undefined,
    types: filters.types,
    cashier: filters.cashier?.id,
    stores: filters.storeIds,
    min_amount_cents: filters.minAmountCents || undefined,
    ...getDateBounds(filters.dates, stores),
  };
}

/** True when `GET /alerts` would return `alert` for `params`. */
export function matchesFilters(alert: FilterableAlert, params: FilterParams): boolean {
  const storeDate = getStoreDate(alert.raised_at, alert.raised_at_zone);
  return (
    (!params.status || alert.status === params.status) &&
    (!params.types?.length || params.types.includes(alert.type)) &&
    (!params.cashier || alert.cashier_id === params.cashier) &&
    (!params.stores?.length || params.stores.includes(alert.store_id)) &&
    (!params.from || storeDate >= params.from) &&
    (!params.to || storeDate <= params.to) &&
    Math.abs(alert.amount_cents) >= (params.min_amount_cents ?? 0)
  );
}

/** Adds or removes `value`. The result is sorted, so that equal selections share a query key. */
export function toggleValue<Value extends string>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value].sort();
}
