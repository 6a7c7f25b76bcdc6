import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanButton } from '@/components/scan/ScanButton';
import type { LatLng } from '@/domain/geo/distance';
import type { ScanResult } from '@/domain/scan/types';

/** Scans `spot` at the radius of `scan`, so that the two reports compare. */
export function ScanSpotButton({ scan, spot }: { scan: ScanResult; spot: LatLng }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScanButton
      request={{ lat: spot.lat, lng: spot.lng, radiusM: scan.radiusM }}
      label={t('scan.scanSpot')}
    />
  );
}
