import compact from 'lodash/compact';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { getCategoryStyle } from '@/constants/sectorStyles';
import type { LatLng } from '@/domain/geo/distance';
import type { Competitor } from '@/domain/scan/types';
import { useFormatBearing } from '@/hooks/useFormatBearing';
import { formatHours } from '@/utils/format';

import { describeRating, getShopKind, getShopName } from './describeShop';

interface ShopCardProps {
  shop: Competitor;
  pin: LatLng;
  onClose: () => void;
}

export function ShopCard({ shop, pin, onClose }: ShopCardProps): ReactElement {
  const { t } = useTranslation();
  const formatBearing = useFormatBearing();
  const facts = compact([
    shop.hours ? formatHours(shop.hours) : t('report.competitors.hoursUnknown'),
    describeRating(shop.rating, 'rating'),
    shop.isBranded && t('report.competitors.branded'),
  ]);
  return (
    <Card
      testID="shop-card"
      aria-live="polite"
      className="flex-row items-center gap-3 border-ink py-3 pl-3 pr-2"
    >
      <IconTile {...getCategoryStyle(shop.category)} />
      <View className="flex-1">
        <Text variant="cardTitle" role="heading" numberOfLines={2}>
          {getShopName(shop)}
        </Text>
        <Text
          variant="caption"
          className="text-body"
        >{`${getShopKind(shop)} · ${formatBearing(pin, shop)}`}</Text>
        <Text variant="caption">{facts.join(' · ')}</Text>
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Card>
  );
}
