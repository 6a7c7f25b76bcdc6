import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LatLng } from '@/domain/geo/distance';
import { useLocalities } from '@/hooks/useLocalities';
import { formatCoordinates } from '@/utils/formatCoordinates';

/** The name of the pin's area, or its coordinates until that is known. */
export function PinAddress({ pin }: { pin: LatLng }): ReactElement {
  const { data, isPlaceholderData } = useLocalities(pin);
  const address = isPlaceholderData ? undefined : data?.[0]?.address;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={MapPin} size={14} color="muted" />
      <Text numberOfLines={1} aria-live="polite" className="flex-1 text-muted">
        {address ?? formatCoordinates(pin)}
      </Text>
    </View>
  );
}
