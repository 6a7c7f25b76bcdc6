import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getDistanceM, type LatLng } from '@/domain/geo/distance';
import { useLocalities } from '@/hooks/useLocalities';
import { formatCoordinates } from '@/utils/formatCoordinates';

const MAX_INSIDE_DISTANCE_M = 2000;

/** The name of the pin's area, or its coordinates until that is known. */
export function PinAddress({ pin }: { pin: LatLng }): ReactElement {
  const { t } = useTranslation();
  const { data, isPlaceholderData } = useLocalities(pin);
  const locality = isPlaceholderData ? undefined : data?.[0];

  function getAddress(): string {
    if (!locality) return formatCoordinates(pin);
    const name = `${locality.name}, ${locality.parentName}`;
    return getDistanceM(pin, locality) > MAX_INSIDE_DISTANCE_M ? t('map.near', { name }) : name;
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={MapPin} size={14} color="muted" />
      <Text numberOfLines={1} aria-live="polite" className="flex-1 text-muted">
        {getAddress()}
      </Text>
    </View>
  );
}
