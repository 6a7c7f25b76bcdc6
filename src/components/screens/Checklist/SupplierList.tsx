import Truck from 'lucide-react-native/icons/truck';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaMap } from '@/components/map/AreaMap';
import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RankTile } from '@/components/ui/RankTile';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { getDistanceM } from '@/domain/geo/distance';
import type { Poi, ScanResult } from '@/domain/scan/types';
import { useFormatBearing } from '@/hooks/useFormatBearing';

const MAX_MARKER_COUNT = 9;
/** Leaves room for a marker above the farthest supplier. */
const FOCUS_SCALE = 1.1;

interface SupplierListProps {
  scan: ScanResult;
  /** Nearest first. */
  suppliers: Poi[];
}

export function SupplierList({ scan, suppliers }: SupplierListProps): ReactElement {
  const { t } = useTranslation();
  const formatBearing = useFormatBearing();
  const rows = useMemo(
    () =>
      suppliers.map(({ name, lat, lng }, index) => ({
        lat,
        lng,
        rank: index + 1,
        label: name || t('checklist.suppliers.unnamed'),
      })),
    [suppliers, t],
  );
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Truck}
        title={t('checklist.suppliers.emptyTitle')}
        message={t('checklist.suppliers.emptyMessage')}
      />
    );
  }

  const markers = rows.slice(0, MAX_MARKER_COUNT);
  const farthestM = getDistanceM(scan, markers[markers.length - 1]);
  const radiusM = Math.max(scan.radiusM, farthestM * FOCUS_SCALE);
  return (
    <>
      <SampleDataNotice scan={scan} />
      <View className="h-72 overflow-hidden rounded-2xl border border-line">
        <AreaMap
          label={t('checklist.suppliers.map')}
          isInteractive={false}
          focus={{ lat: scan.lat, lng: scan.lng, radiusM }}
          pin={scan}
          radiusCircle={scan}
          areaNames={scan.localities}
          markers={markers}
        />
      </View>
      <Card className="py-1">
        <DividedRows>
          {rows.map((row) => (
            <ListRow
              key={row.rank}
              leading={<RankTile rank={row.rank} />}
              title={row.label}
              subtitle={formatBearing(scan, row)}
            />
          ))}
        </DividedRows>
      </Card>
      <Notice message={t('checklist.suppliers.note')} />
    </>
  );
}
