import { randomUUID } from 'node:crypto';

import type {
  Account,
  Alert,
  Clip,
  JournalEvent,
  ReceiptLine,
  Review,
  Store,
  Transaction,
  UserProfile,
  Zone,
} from '@/api/types';

export const CST: Zone = { abbreviation: 'CST', utc_offset_minutes: -360 };
export const STORE_ID = 'store-1';
export const TRANSACTION_ID = 'transaction-1';

const STORE_NAME = 'Lakeview #114';

function createBuilder<Fixture>(getDefaults: () => Fixture) {
  return (overrides: Partial<Fixture> = {}): Fixture => ({ ...getDefaults(), ...overrides });
}

export const buildStore = createBuilder<Store>(() => ({
  id: STORE_ID,
  name: STORE_NAME,
  code: '114',
  timezone: 'America/Chicago',
  current_zone: CST,
  currency: 'USD',
}));

export const buildUser = createBuilder<UserProfile>(() => ({
  id: 'user-1',
  org_id: 'organization-1',
  phone: '+13125550199',
  display_name: 'Robin Park',
  role: 'reviewer',
  store_ids: [STORE_ID],
  active: true,
}));

export const buildAccount = createBuilder<Account>(() => ({
  user: buildUser(),
  organization: { id: 'organization-1', name: 'Test Markets' },
  stores: [buildStore()],
  push_enabled: true,
}));

export const buildAlert = createBuilder<Alert>(() => ({
  id: randomUUID(),
  transaction_id: TRANSACTION_ID,
  store_id: STORE_ID,
  store_name: STORE_NAME,
  register_label: 'Register 2',
  cashier_id: 'cashier-1',
  cashier_name: 'Dana R.',
  type: 'void',
  raised_at: '2027-01-09T20:41:18Z',
  raised_at_zone: CST,
  amount_cents: 4299,
  currency: 'USD',
  status: 'new',
  clip_id: 'clip-1',
  clip_status: 'ready',
}));

export const buildClip = createBuilder<Clip>(() => ({
  id: 'clip-1',
  camera_label: 'Counter',
  starts_at: '2027-01-09T20:41:00Z',
  starts_at_zone: CST,
  duration_s: 45,
  status: 'ready',
}));

export const buildReceiptLine = createBuilder<ReceiptLine>(() => ({
  id: randomUUID(),
  seq: 1,
  description: 'Coffee 16 oz',
  qty: '1',
  unit_price_cents: 179,
  unit_price_mills: null,
  line_total_cents: 179,
  flag: 'none',
  original_price_cents: null,
}));

export const buildJournalEvent = createBuilder<JournalEvent>(() => ({
  id: randomUUID(),
  at: '2027-01-09T20:41:10Z',
  kind: 'scan',
  receipt_line_id: null,
}));

export const buildReview = createBuilder<Review>(() => ({
  id: randomUUID(),
  alert_id: randomUUID(),
  alert_type: 'void',
  transaction_id: TRANSACTION_ID,
  transaction_deleted: false,
  store_id: STORE_ID,
  store_name: STORE_NAME,
  user_id: 'user-1',
  user_display_name: 'Robin Park',
  reviewed_at: '2027-01-09T20:46:00Z',
  reviewed_at_zone: CST,
  source: 'clip_watch',
}));

export const buildTransaction = createBuilder<Transaction>(() => ({
  id: TRANSACTION_ID,
  store_id: STORE_ID,
  store_name: STORE_NAME,
  register_id: 'register-1',
  register_label: 'Register 2',
  cashier_id: 'cashier-1',
  cashier_name: 'Dana R.',
  receipt_number: '1028391',
  started_at: '2027-01-09T20:41:05Z',
  started_at_zone: CST,
  ended_at: '2027-01-09T20:41:40Z',
  total_cents: 4520,
  tax_cents: null,
  currency: 'USD',
  lines: [],
  tenders: [],
  journal_events: [],
  alerts: [],
  clips: [],
  reviews: [],
}));
