import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ScanResult } from '@/domain/scan/types';
import { useScan } from '@/hooks/useScan';
import { getEntry } from '@/stores/useScanIndexStore';
import { movePinToScan, setCurrentScan } from '@/stores/useScanStore';

function UnavailableScan({
  scanId,
  isCorrupt,
}: {
  scanId: string;
  isCorrupt: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const summary = getEntry(scanId)?.summary;
  // An entry without a body is as damaged as a corrupt body.
  const state = isCorrupt || summary ? 'unreadableScan' : 'missingScan';

  const openMap = (): void => {
    if (summary) movePinToScan(summary);
    router.dismissTo('/');
  };

  return (
    <EmptyState
      icon={state === 'missingScan' ? MapPinOff : FileX}
      title={t(`storage.${state}.title`)}
      message={t(`storage.${state}.message`)}
      action={{
        label: t(summary ? 'storage.unreadableScan.scanAgain' : 'common.goToScan'),
        onPress: openMap,
      }}
    />
  );
}

interface ScanLoaderProps {
  children: (scan: ScanResult) => ReactNode;
}

/** Loads the scan that the `scanId` route parameter names, and makes it the current scan. */
export function ScanLoader({ children }: ScanLoaderProps): ReactNode {
  const { scanId } = useLocalSearchParams<{ scanId: string }>();
  const { data: scan, isPending, isError } = useScan(scanId);

  useFocusEffect(
    useCallback(() => {
      if (scan) setCurrentScan(scan);
    }, [scan]),
  );

  if (scan) return children(scan);
  return (
    <Screen>
      <Header />
      {isPending ? (
        <View className="px-4">
          <Skeleton cardCount={4} />
        </View>
      ) : (
        <UnavailableScan scanId={scanId} isCorrupt={isError} />
      )}
    </Screen>
  );
}
