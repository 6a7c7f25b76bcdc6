import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MS_PER_HOUR } from '@/constants/time';
import type { LoanTables } from '@/domain/loans/tables';
import { getLoanTables } from '@/http/loanTables';
import { queryClient } from '@/http/queryClient';
import { useLoanTablesStore } from '@/stores/useLoanTablesStore';
import { useScanStore } from '@/stores/useScanStore';

import { useIsOffline } from './useIsOffline';
import { usePersistedState } from './usePersistedState';

const REFRESH_INTERVAL_MS = MS_PER_HOUR;

const loanTablesQuery = queryOptions({
  queryKey: ['loanTables'],
  queryFn: async () => {
    const tables = await getLoanTables();
    useLoanTablesStore.setState({ tables });
    return tables;
  },
  staleTime: REFRESH_INTERVAL_MS,
});

export interface LoanTablesResult {
  /** The newest copy on the device; null before the first download. */
  tables: LoanTables | null;
  refreshStatus: 'loading' | 'fresh' | 'offline' | 'failed';
  refresh: () => void;
}

export function useLoanTables(): LoanTablesResult {
  const isOffline = useIsOffline();
  const stored = usePersistedState(useLoanTablesStore);
  const query = useQuery({ ...loanTablesQuery, enabled: !isOffline });

  function getRefreshStatus(): LoanTablesResult['refreshStatus'] {
    if (!stored) return 'loading';
    if (isOffline) return 'offline';
    if (query.isFetching || query.isPending) return 'loading';
    return query.isError ? 'failed' : 'fresh';
  }

  return {
    tables: stored?.tables ?? null,
    refreshStatus: getRefreshStatus(),
    refresh: query.refetch,
  };
}

/** Refreshes the table when a scan opens, so that the first Money Plan has one even offline. */
export function useLoanTablesRefresh(): void {
  useEffect(
    () =>
      useScanStore.subscribe(({ currentScan }, previous) => {
        if (currentScan && currentScan !== previous.currentScan) {
          void queryClient.prefetchQuery(loanTablesQuery);
        }
      }),
    [],
  );
}
