import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { evidenceKey, fetchEvidencePackages } from '@/api/evidence';
import { CURSOR_PAGINATION, flattenPages } from '@/api/pagination';
import type { EvidencePackage } from '@/api/types';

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
