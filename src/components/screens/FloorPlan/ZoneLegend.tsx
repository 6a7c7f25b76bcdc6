import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedRows } from '@/components/ui/DividedRows';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getArea } from '@/domain/floorPlan/geometry';
import type { UnitSystem } from '@/domain/geo/units';
import { useColors } from '@/hooks/useTheme';
import { formatArea, formatLength } from '@/utils/format';

import type { StyledZone } from './zoneStyles';

function ZoneKey({ zone }: { zone: StyledZone }): ReactElement {
  const colors = useColors();
  return (
    <View
      className="h-8 w-8 items-center justify-center rounded-lg border-2"
      style={{ borderColor: colors[zone.color] }}
    >
      <Text variant="label" allowFontScaling={false} className="font-bold text-ink">
        {zone.number}
      </Text>
    </View>
  );
}

interface ZoneLegendProps {
  zones: StyledZone[];
  unitSystem: UnitSystem;
}

export function ZoneLegend({ zones, unitSystem }: ZoneLegendProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="py-1.5">
      <DividedRows>
        {zones.map((zone) => (
          <ListRow
            key={zone.kind}
            leading={<ZoneKey zone={zone} />}
            title={t(`floorPlan.zones.${zone.kind}`)}
            subtitle={t('floorPlan.size', {
              width: formatLength(zone.width, unitSystem),
              depth: formatLength(zone.depth, unitSystem),
            })}
            value={formatArea(getArea(zone), unitSystem)}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
