import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getArea } from '@/domain/floorPlan/geometry';
import type { UnitSystem } from '@/domain/geo/units';
import { formatArea } from '@/utils/format';

import type { Box } from './fixturePaths';
import type { StyledZone } from './zoneStyles';

const CHARACTER_WIDTH = 6.6;
const HORIZONTAL_PADDING = 16;
const TWO_LINE_HEIGHT = 42;
const TEXT_CLASSES = 'text-center text-[11px] leading-[14px]';

interface ZoneLabelProps {
  zone: StyledZone;
  box: Box;
  unitSystem: UnitSystem;
}

/** The zone's name and area, or its legend number where they do not fit. */
export function ZoneLabel({ zone, box, unitSystem }: ZoneLabelProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`floorPlan.zones.${zone.kind}`);
  const area = formatArea(getArea(zone), unitSystem);
  const fitsWidth = (text: string): boolean =>
    text.length * CHARACTER_WIDTH + HORIZONTAL_PADDING <= box.width;
  return (
    <View className="absolute items-center justify-center" style={box}>
      <View className="rounded-lg bg-card px-1.5 py-0.5">
        <Text allowFontScaling={false} className={`${TEXT_CLASSES} font-bold text-ink`}>
          {fitsWidth(name) ? name : zone.number}
        </Text>
        {fitsWidth(name) && fitsWidth(area) && box.height >= TWO_LINE_HEIGHT && (
          <Text allowFontScaling={false} className={TEXT_CLASSES}>
            {area}
          </Text>
        )}
      </View>
    </View>
  );
}
