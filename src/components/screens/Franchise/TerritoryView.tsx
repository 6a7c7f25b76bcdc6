import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetList } from '@/components/map/MapSheetContent';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { isProtectedBy, SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import type { Outlet } from '@/domain/franchise/types';
import { useFormatBearing } from '@/hooks/useFormatBearing';
import { useFormatDistance } from '@/hooks/useFormatDistance';

import type { BrandViewProps } from './types';
import { VerdictSummary } from './VerdictSummary';

interface TerritoryViewProps extends BrandViewProps {
  onOutletPress: (outlet: Outlet) => void;
}

export function TerritoryView({ onOutletPress, ...props }: TerritoryViewProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const formatBearing = useFormatBearing();
  const { brand, territory } = props.rankedBrand;
  const { outlets, radiusM } = territory;
  const header = (
    <View className="gap-3 pt-1">
      {!brand.individualsAllowed && (
        <Notice
          tone="warning"
          icon={Flag}
          title={t(brand.isDoubtful ? 'franchise.closed.doubtfulFlag' : 'franchise.closed.flag')}
          message={`${brand.note} ${t('franchise.closed.warning')}`}
        />
      )}
      <VerdictSummary {...props} />
      {outlets.length > 0 && (
        <SectionHeading
          title={t('franchise.territory.outlets', {
            count: outlets.length,
            distance: formatDistance(SWEEP_RADIUS_M),
          })}
        />
      )}
    </View>
  );
  return (
    <MapSheetList
      data={outlets}
      keyExtractor={({ placeId }) => placeId}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ListRow
          title={item.name || brand.name}
          subtitle={formatBearing(props.scan, item)}
          trailing={
            isProtectedBy(item, radiusM) ? (
              <Badge tone="danger" label={t('franchise.territory.coversPin')} />
            ) : undefined
          }
          onPress={() => onOutletPress(item)}
        />
      )}
    />
  );
}
