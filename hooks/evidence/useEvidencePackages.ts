import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { evidenceKey, fetchEvidencePackages, revokeEvidencePackage } from '@/api/evidence';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import type { EvidencePackage, EvidencePackagePage } from '@/api/types';

/** Refetches whenever `isFocused` becomes true, because no event reports a recipient's open or download. */
export function useEvidencePackages(isFocused: boolean): UseInfiniteQueryResult<EvidencePackage[]> {
  return useInfiniteQuery({
    queryKey: evidenceKey,
    queryFn: ({ pageParam }) => fetchEvidencePackages(pageParam),
    ...CURSOR_PAGINATION,
    select: (data) => flattenPages(data),
    staleTime: 0,
    subscribed: isFocused,
  });
}

function replaceCachedPackage(updatedPackage: EvidencePackage): void {
  queryClient.setQueryData<InfiniteData<EvidencePackagePage>>(
    evidenceKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === updatedPackage.id ? updatedPackage : item)),
        })),
      },
  );
  // Cancels a fetch that started before the change, and updates the persisted cache.
  void queryClient.invalidateQueries({ queryKey: evidenceKey });
}

export function useRevokeEvidence(): UseMutationResult<EvidencePackage, Error, string> {
  return useMutation({ mutationFn: revokeEvidencePackage, onSuccess: replaceCachedPackage });
}
