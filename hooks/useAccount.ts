import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { accountKey, fetchAccount } from '@/api/account';
import type { Account } from '@/api/types';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: accountKey, queryFn: fetchAccount, refetchOnWindowFocus: 'always' });
}
