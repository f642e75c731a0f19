import { isPast } from 'date-fns';

import type { EvidencePackage } from '@/api/types';
import { i18n } from '@/locales/i18n';

import { formatStoreDate, getStoreDate } from './storeTime';

/** A cached package can pass its expiry while the phone is offline. */
export function getPackageStatus({ status, expires_at }: EvidencePackage): EvidencePackage['status'] {
  return status === 'active' && isPast(expires_at) ? 'expired' : status;
}

/** Returns a label such as "Expires Feb 8", "Expired Jan 1" or "Revoked Nov 22". */
export function formatLinkEnd(evidencePackage: EvidencePackage): string {
  const { expires_at, expires_at_zone, revoked_at, revoked_at_zone } = evidencePackage;
  if (revoked_at && revoked_at_zone) {
    return i18n.t('evidence.dates.revoked', { date: formatStoreDate(revoked_at, revoked_at_zone) });
  }
  const status = getPackageStatus(evidencePackage);
  if (status === 'revoked') return i18n.t('evidence.status.revoked');
  return i18n.t(`evidence.dates.${status}`, { date: formatStoreDate(expires_at, expires_at_zone) });
}

/** Returns a label such as "Opened 3 times · downloaded Jan 6". */
export function formatLinkUsage(evidencePackage: EvidencePackage): string {
  const { open_count: count, last_downloaded_at, last_downloaded_at_zone } = evidencePackage;
  if (last_downloaded_at && last_downloaded_at_zone) {
    return i18n.t('evidence.usage.downloaded', {
      count,
      date: formatStoreDate(last_downloaded_at, last_downloaded_at_zone),
    });
  }
  if (count === 0 && getPackageStatus(evidencePackage) === 'active') return i18n.t('evidence.usage.notOpenedYet');
  return i18n.t('evidence.usage.opened', { count });
}

/** Returns the name that the server gives the recipient's copy. */
export function buildZipFileName({ id, created_at, created_at_zone }: EvidencePackage): string {
  return `evidence-${getStoreDate(created_at, created_at_zone)}-${id.slice(0, 8)}.zip`;
}
