import { useMutation, type InfiniteData, type UseMutationResult } from '@tanstack/react-query';

import { evidenceKey, revokeEvidencePackage } from '@/api/evidence';
import { mapPageItems } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { EvidencePackage, EvidencePackagePage } from '@/api/types';

function replaceCachedPackage(updatedPackage: EvidencePackage): void {
  queryClient.setQueryData<InfiniteData<EvidencePackagePage>>(evidenceKey, (data) =>
    mapPageItems(data, (items) => items.map((item) => (item.id === updatedPackage.id ? updatedPackage : item))),
  );
  // Cancels a fetch that started before the change.
  void queryClient.invalidateQueries({ queryKey: evidenceKey });
}

export function useRevokeEvidence(): UseMutationResult<EvidencePackage, Error, string> {
  return useMutation({ mutationFn: revokeEvidencePackage, onSuccess: replaceCachedPackage });
}
