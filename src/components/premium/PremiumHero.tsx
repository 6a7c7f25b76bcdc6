import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useTheme';

const DRAWING_SIZE = 132;
const CENTRE = DRAWING_SIZE / 2;
const CELL_PITCH = 15;
/** The heat of a street corner, one digit per cell. */
const HEAT_ROWS = ['0012400', '0135730', '1368521', '2490853', '4785310', '0532100', '0011000'];

function RadarDrawing(): ReactElement {
  const colors = useColors();
  const origin = CENTRE - (HEAT_ROWS.length * CELL_PITCH) / 2 + 1;
  const ring = { cx: CENTRE, cy: CENTRE, fill: 'none', stroke: colors.onInk };
  return (
    <Svg width={DRAWING_SIZE} height={DRAWING_SIZE}>
      <Circle {...ring} r={CENTRE - 4} strokeOpacity={0.25} />
      <Circle {...ring} r={CENTRE / 2} strokeOpacity={0.35} strokeDasharray="2 4" />
      {HEAT_ROWS.flatMap((levels, row) =>
        [...levels].map((level, column) => (
          <Rect
            key={`${row}-${column}`}
            x={origin + column * CELL_PITCH}
            y={origin + row * CELL_PITCH}
            width={CELL_PITCH - 2}
            height={CELL_PITCH - 2}
            rx={4}
            fill={colors.accent}
            opacity={Number(level) / 9}
          />
        )),
      )}
      <Circle {...ring} r={6} strokeWidth={5} />
    </Svg>
  );
}

export function PremiumHero({ title, accent }: { title: string; accent: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[148px] justify-center gap-2 overflow-hidden rounded-3xl bg-ink py-5 pl-5 pr-28">
      <View aria-hidden className="absolute inset-y-0 -right-3 justify-center">
        <RadarDrawing />
      </View>
      <Text variant="overline" className="text-onInkMuted">
        {t('paywall.productName')}
      </Text>
      <Text variant="title" role="heading" className="leading-[32px] text-onInk">
        {title}{' '}
        <Text variant="title" className="font-accent leading-[32px] text-onInk">
          {accent}
        </Text>
      </Text>
    </View>
  );
}
