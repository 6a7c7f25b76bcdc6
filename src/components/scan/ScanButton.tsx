import Radar from 'lucide-react-native/icons/radar';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ScanRequest } from '@/domain/scan/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { type RunScanOptions, useRunScan } from '@/hooks/useRunScan';

import { ScanFailureNotice } from './ScanFailureNotice';

interface ScanButtonProps extends PropsWithChildren, RunScanOptions {
  request: ScanRequest;
  label: string;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
}

/** A button that scans `request`, with its offline, busy and failed states. Children sit beside it. */
export function ScanButton({
  request,
  label,
  variant,
  navigation,
  isDisabled = false,
  children,
}: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { runScan, cancelScan, isScanning, failure } = useRunScan({ navigation });

  // A response or failure for an earlier position or radius no longer applies.
  useEffect(() => cancelScan, [cancelScan, request.lat, request.lng, request.radiusM]);

  return (
    <View className="gap-2.5">
      {isOffline && <Notice tone="warning" icon={WifiOff} message={t('scan.offline')} />}
      {failure && !isOffline && (
        <ScanFailureNotice failure={failure} onRetry={() => runScan(request)} />
      )}
      <View className="flex-row gap-2.5">
        <Button
          label={isScanning ? t('scan.scanning') : label}
          icon={children ? undefined : Radar}
          variant={variant}
          isBusy={isScanning}
          isDisabled={isOffline || isDisabled}
          onPress={() => runScan(request)}
          className="shrink grow"
        />
        {isScanning ? (
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={cancelScan}
            className="px-5"
          />
        ) : (
          children
        )}
      </View>
    </View>
  );
}
