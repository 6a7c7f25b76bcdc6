import countBy from 'lodash/countBy';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import BusFront from 'lucide-react-native/icons/bus-front';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import School from 'lucide-react-native/icons/school';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { ScanResult } from '@/domain/scan/types';
import { useFormatDensity } from '@/hooks/useFormatDensity';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatMonth } from '@/utils/format';
import { formatEstimate, formatInteger } from '@/utils/numbers';

import { AgeChart } from './AgeChart';
import { ReportNotices } from './ReportNotices';

const PLACE_ROWS = [
  [
    { kind: 'college', icon: GraduationCap },
    { kind: 'office', icon: Briefcase },
    { kind: 'apartment', icon: Building2 },
  ],
  [
    { kind: 'school', icon: School },
    { kind: 'hospital', icon: Stethoscope },
    { kind: 'transit', icon: BusFront },
  ],
] as const;

function PopulationCard({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const formatDensity = useFormatDensity();
  const { population, populationMin, populationMax, densityPerKm2 } = scan.demographics;
  const range = t('report.people.range', {
    min: formatEstimate(populationMin),
    max: formatEstimate(populationMax),
  });
  return (
    <Card accessible>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {t('report.people.title', { radius: formatDistance(scan.radiusM) })}
        </Text>
        <Badge label={t('report.people.modelled')} />
      </View>
      <Text variant="hero">{formatEstimate(population)}</Text>
      <Text className="text-muted">{`${range} · ${formatDensity(densityPerKm2)}`}</Text>
    </Card>
  );
}

export function PeopleView({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const { mapDataDate, populationSource, isSample } = scan.dataSources;
  const poiCounts = countBy(scan.pois, 'kind');
  const sources: string[] = [t('report.people.populationSource', { source: populationSource })];
  if (mapDataDate && !isSample)
    sources.push(t('report.people.placesSource', { month: formatMonth(mapDataDate) }));
  return (
    <MapSheetScrollView>
      <ReportNotices scan={scan} />
      <PopulationCard scan={scan} />
      <Card className="gap-3">
        <Text variant="cardTitle" role="heading">
          {t('report.people.ageMix')}
        </Text>
        <AgeChart ageBands={scan.demographics.ageBands} />
        <Text variant="caption">{t('report.people.ageBasis')}</Text>
      </Card>
      {PLACE_ROWS.map((row) => (
        <View key={row[0].kind} className="flex-row gap-2">
          {row.map(({ kind, icon }) => (
            <StatTile
              key={kind}
              icon={icon}
              label={t(`report.people.places.${kind}`, { count: poiCounts[kind] ?? 0 })}
              value={
                mapDataDate === null && !poiCounts[kind]
                  ? t('report.people.unknown')
                  : formatInteger(poiCounts[kind] ?? 0)
              }
            />
          ))}
        </View>
      ))}
      <Notice message={sources.join(' ')} />
    </MapSheetScrollView>
  );
}
