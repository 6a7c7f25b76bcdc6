import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { Badge, type BadgeTone } from '@/components/ui/Badge';
import { DividedRows } from '@/components/ui/DividedRows';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { SectorSummary } from '@/domain/scan/competitorSummary';
import { getMappingLevel, type MappingLevel } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatEstimate } from '@/utils/numbers';

import { ReportNotices } from './ReportNotices';
import { SectorRow } from './SectorRow';

const MAPPING_TONES: Record<MappingLevel, BadgeTone> = {
  good: 'success',
  partial: 'warning',
  thin: 'warning',
  few: 'danger',
};

interface SectorsViewProps {
  scan: ScanResult;
  summaries: SectorSummary[];
  onSelect: (summary: SectorSummary) => void;
}

export function SectorsView({ scan, summaries, onSelect }: SectorsViewProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const shopCount = scan.competitors.length;
  const mappingLevel = getMappingLevel(scan);
  const maxShopCount = Math.max(...summaries.map(({ competitors }) => competitors.length));
  return (
    <MapSheetScrollView>
      <ReportNotices scan={scan} />
      <View>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="heading" role="heading" className="shrink">
            {shopCount > 0
              ? t('report.shopCount', { count: shopCount })
              : t('report.competitors.noneMapped')}
          </Text>
          <Badge
            label={t(`report.competitors.mapping.${mappingLevel}.label`)}
            tone={MAPPING_TONES[mappingLevel]}
          />
        </View>
        <Text variant="caption">
          {t('report.competitors.residents', {
            population: formatEstimate(scan.demographics.population),
            radius: formatDistance(scan.radiusM),
          })}
        </Text>
        <DividedRows>
          {summaries.map((summary) => (
            <SectorRow
              key={summary.sector}
              summary={summary}
              maxShopCount={maxShopCount}
              onPress={() => onSelect(summary)}
            />
          ))}
        </DividedRows>
      </View>
      <Notice
        title={t('report.competitors.mappingTitle')}
        message={t(`report.competitors.mapping.${mappingLevel}.explanation`)}
      />
    </MapSheetScrollView>
  );
}
