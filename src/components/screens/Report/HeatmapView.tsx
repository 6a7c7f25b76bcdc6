import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HEAT_OPACITIES } from '@/components/map/layers';
import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RankTile } from '@/components/ui/RankTile';
import { Text } from '@/components/ui/Text';
import { type BusyZone, ZONE_RADIUS_M } from '@/domain/scan/busiestZones';
import type { ScanResult } from '@/domain/scan/types';
import { useFormatBearing } from '@/hooks/useFormatBearing';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { describeLandmark } from '@/utils/describeLandmark';

import { ReportNotices } from './ReportNotices';

function HeatLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="heat-legend" aria-hidden className="mt-2 flex-row items-center gap-2.5">
      <Text variant="caption">{t('report.heatmap.quiet')}</Text>
      <View className="flex-1 flex-row gap-0.5">
        {HEAT_OPACITIES.map((opacity) => (
          <View
            key={opacity}
            className="h-2.5 flex-1 rounded-[3px] bg-accent"
            style={{ opacity }}
          />
        ))}
      </View>
      <Text variant="caption">{t('report.heatmap.busy')}</Text>
    </View>
  );
}

interface HeatmapViewProps {
  scan: ScanResult;
  zones: BusyZone[];
  selectedRank: number | null;
  onSelect: (rank: number) => void;
}

export function HeatmapView({
  scan,
  zones,
  selectedRank,
  onSelect,
}: HeatmapViewProps): ReactElement {
  const { t } = useTranslation();
  const formatBearing = useFormatBearing();
  const formatDistance = useFormatDistance();

  function describeZone(zone: BusyZone): string {
    const counts = compact([
      zone.shopCount > 0 && t('report.shopCount', { count: zone.shopCount }),
      zone.poiCount > 0 && t('report.heatmap.poiCount', { count: zone.poiCount }),
    ]);
    return compact([counts.join(', '), formatBearing(scan, zone)]).join(' · ');
  }

  return (
    <MapSheetScrollView>
      <ReportNotices scan={scan} />
      <View>
        <Text variant="heading" role="heading">
          {t('report.heatmap.title')}
        </Text>
        {scan.heatCells.length > 0 && <HeatLegend />}
        {zones.length === 0 && <Text className="mt-2">{t('report.heatmap.noZones')}</Text>}
        <DividedRows>
          {zones.map((zone) => (
            <ListRow
              key={zone.rank}
              leading={<RankTile rank={zone.rank} isSelected={zone.rank === selectedRank} />}
              title={
                zone.landmark
                  ? describeLandmark(zone.landmark)
                  : t('report.heatmap.zone', { rank: zone.rank })
              }
              subtitle={describeZone(zone)}
              onPress={() => onSelect(zone.rank)}
            />
          ))}
        </DividedRows>
      </View>
      {zones.length > 0 && (
        <Notice message={t('report.heatmap.basis', { radius: formatDistance(ZONE_RADIUS_M) })} />
      )}
    </MapSheetScrollView>
  );
}
