import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import uniq from 'lodash/uniq';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { MAX_COMPARED_LOCATIONS, MIN_COMPARED_LOCATIONS } from '@/domain/compare/comparison';
import { findEntry, getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import type { ScanResult } from '@/domain/scan/types';
import { getScanQueryOptions } from '@/hooks/useScan';
import { useScanIndexStore } from '@/stores/useScanIndexStore';

import { Comparison } from './Comparison';

interface LoadedScans {
  scans: ScanResult[];
  /** The index of the first scan that is corrupt or missing, or -1. */
  failedIndex: number;
}

function combineScans(results: UseQueryResult<ScanResult | null>[]): LoadedScans {
  return {
    scans: results.flatMap(({ data }) => data ?? []),
    failedIndex: results.findIndex(({ data, isPending }) => !isPending && !data),
  };
}

function UnavailableComparison({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Columns3}
      title={t('compare.unavailable.title')}
      message={message}
      action={{ label: t('saved.goToSaved'), onPress: () => router.dismissTo('/saved') }}
    />
  );
}

function ComparisonLoader({ entries }: { entries: ScanEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { scans, failedIndex } = useQueries({
    queries: entries.map(({ summary }) => getScanQueryOptions(summary.scanId)),
    combine: combineScans,
  });
  if (failedIndex >= 0) {
    const label = getEntryLabel(entries[failedIndex]);
    return <UnavailableComparison message={t('compare.unavailable.unreadable', { label })} />;
  }
  if (scans.length === entries.length) return <Comparison entries={entries} scans={scans} />;
  return (
    <View className="px-4">
      <Skeleton cardCount={4} />
    </View>
  );
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const { scanIds } = useLocalSearchParams<{ scanIds?: string }>();
  const allEntries = useScanIndexStore((state) => state.entries);
  const entries = uniq(String(scanIds).split(',')).flatMap((id) => findEntry(allEntries, id) ?? []);
  const isValid =
    entries.length >= MIN_COMPARED_LOCATIONS && entries.length <= MAX_COMPARED_LOCATIONS;
  return (
    <PremiumGate feature="compare">
      <Screen>
        <Header
          title={t('compare.title')}
          subtitle={isValid ? t('compare.subtitle', { count: entries.length }) : undefined}
        />
        {isValid ? (
          <ComparisonLoader entries={entries} />
        ) : (
          <UnavailableComparison message={t('compare.unavailable.selection')} />
        )}
      </Screen>
    </PremiumGate>
  );
}
