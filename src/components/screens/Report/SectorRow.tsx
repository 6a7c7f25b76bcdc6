import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SECTOR_STYLES } from '@/constants/sectorStyles';
import type { SectorSummary } from '@/domain/scan/competitorSummary';
import { formatInteger } from '@/utils/numbers';

import { describeCategory, describeRating } from './describeShop';

const NAMED_CATEGORY_COUNT = 2;

interface SectorRowProps {
  summary: SectorSummary;
  /** The shop count that fills the bar. */
  maxShopCount: number;
  onPress: () => void;
}

export function SectorRow({ summary, maxShopCount, onPress }: SectorRowProps): ReactElement {
  const { t } = useTranslation();
  const { sector, competitors, categories, averageRating } = summary;
  const categoryCounts = categories
    .filter(({ category }) => category !== 'other')
    .slice(0, NAMED_CATEGORY_COUNT)
    .map(describeCategory);
  return (
    <Pressable
      testID="sector-row"
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5 active:opacity-70"
    >
      <IconTile {...SECTOR_STYLES[sector]} />
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="strong" className="shrink font-bold">
            {t(`sectors.${sector}`)}
          </Text>
          <Text variant="strong" className="font-bold">
            {formatInteger(competitors.length)}
          </Text>
        </View>
        <ProgressBar
          share={competitors.length / maxShopCount}
          color={SECTOR_STYLES[sector].color}
        />
        <Text variant="caption">
          {[...categoryCounts, describeRating(averageRating, 'averageRating')].join(' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Pressable>
  );
}
