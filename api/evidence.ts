import { httpClient } from './httpClient';
import type { EvidencePackage, EvidencePackageInput, EvidencePackagePage } from './types';

// The server copies and hashes every clip before it responds.
const CREATION_TIMEOUT_MS = 120_000;

export const evidenceKey = ['evidence'] as const;

export async function fetchEvidencePackages(cursor: string | null): Promise<EvidencePackagePage> {
  const response = await httpClient.get<EvidencePackagePage>('/evidence', { params: { cursor } });
  return response.data;
}

export async function createEvidencePackage(input: EvidencePackageInput): Promise<EvidencePackage> {
  const response = await httpClient.post<EvidencePackage>('/evidence', input, { timeout: CREATION_TIMEOUT_MS });
  return response.data;
}

export async function revokeEvidencePackage(packageId: string): Promise<EvidencePackage> {
  const response = await httpClient.post<EvidencePackage>(`/evidence/${packageId}/revoke`);
  return response.data;
}

/** The ZIP can exceed the app's memory, so the sharing service downloads it straight to a file. */
export function getEvidenceZipUrl(packageId: string): string {
  return httpClient.getUri({ url: `/evidence/${packageId}/download` });
}
