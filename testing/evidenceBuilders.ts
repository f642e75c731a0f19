import type { EvidencePackage } from '@/api/types';

import { CST, STORE_ID, TRANSACTION_ID } from './builders';

export function buildEvidencePackage(overrides: Partial<EvidencePackage> = {}): EvidencePackage {
  return {
    id: '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
    transaction_id: TRANSACTION_ID,
    transaction_deleted: false,
    store_id: STORE_ID,
    store_name: 'Lakeview #114',
    created_by: 'user-1',
    title: 'Carton voided',
    note: null,
    clip_ids: ['clip-1'],
    url: 'https://api.test/e/TOKEN',
    status: 'active',
    created_at: '2099-01-10T02:00:00Z',
    created_at_zone: CST,
    expires_at: '2099-02-09T02:00:00Z',
    expires_at_zone: CST,
    open_count: 0,
    ...overrides,
  };
}
