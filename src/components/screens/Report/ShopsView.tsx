import sortBy from 'lodash/sortBy';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapSheetList } from '@/components/map/MapSheetContent';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SECTOR_STYLES } from '@/constants/sectorStyles';
import { createProjection, type LatLng } from '@/domain/geo/distance';
import type { CategorySummary, SectorSummary } from '@/domain/scan/competitorSummary';
import type { Competitor, ScanResult } from '@/domain/scan/types';
import { useFormatBearing } from '@/hooks/useFormatBearing';

import { describeCategory, describeRating, getShopKind, getShopName } from './describeShop';

export interface ShopFilter {
  sector: SectorSummary;
  category: CategorySummary | null;
}

interface ShopFilterProps {
  filter: ShopFilter;
  onFilterChange: (filter: ShopFilter | null) => void;
}

function ShopFilterHeader({ filter, onFilterChange }: ShopFilterProps): ReactElement {
  const { t } = useTranslation();
  const { sector } = filter;
  const { competitors, averageRating } = filter.category ?? sector;
  const facts = [
    t('report.shopCount', { count: competitors.length }),
    describeRating(averageRating, 'averageRating'),
  ];
  return (
    <View className="gap-1.5">
      <View className="-ml-0.5 flex-row items-center gap-2.5">
        <IconButton
          icon={ArrowLeft}
          label={t('report.competitors.allSectors')}
          onPress={() => onFilterChange(null)}
        />
        <View className="flex-1">
          <Text variant="subheading" role="heading">
            {t(`sectors.${sector.sector}`)}
          </Text>
          <Text variant="caption">{facts.join(' · ')}</Text>
        </View>
        <IconTile {...SECTOR_STYLES[sector.sector]} />
      </View>
      {sector.categories.length > 1 && (
        <ChipRow
          label={t('report.competitors.category')}
          options={[
            { value: null, label: t('report.competitors.allCategories') },
            ...sector.categories.map((value) => ({ value, label: describeCategory(value) })),
          ]}
          value={filter.category}
          onChange={(category) => onFilterChange({ sector, category })}
        />
      )}
    </View>
  );
}

interface ShopRowProps {
  shop: Competitor;
  pin: LatLng;
  onSelect: (shop: Competitor) => void;
}

// Memoised because the list renders its visible rows again with each batch that it adds.
const ShopRow = memo(function ShopRow({ shop, pin, onSelect }: ShopRowProps): ReactElement {
  const formatBearing = useFormatBearing();
  return (
    <ListRow
      title={getShopName(shop)}
      subtitle={`${getShopKind(shop)} · ${formatBearing(pin, shop)}`}
      value={shop.rating === null ? undefined : describeRating(shop.rating, 'rating')}
      onPress={() => onSelect(shop)}
    />
  );
});

interface ShopsViewProps extends ShopFilterProps {
  scan: ScanResult;
  onSelect: (shop: Competitor) => void;
}

/** The shops of one sector or category, nearest first. */
export function ShopsView({
  scan,
  filter,
  onFilterChange,
  onSelect,
}: ShopsViewProps): ReactElement {
  const { competitors } = filter.category ?? filter.sector;
  const shops = useMemo(
    () => sortBy(competitors, createProjection(scan).getDistanceM),
    [competitors, scan],
  );
  return (
    <MapSheetList
      data={shops}
      keyExtractor={(shop) => shop.placeId}
      ListHeaderComponent={<ShopFilterHeader filter={filter} onFilterChange={onFilterChange} />}
      renderItem={({ item }) => <ShopRow shop={item} pin={scan} onSelect={onSelect} />}
    />
  );
}
