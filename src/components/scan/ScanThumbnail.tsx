import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { HEAT_GRID_SIZE, MAX_HEAT_LEVEL } from '@/domain/saved/summary';
import { useColors } from '@/hooks/useTheme';

const MARGIN = 0.7;
const CENTRE = HEAT_GRID_SIZE / 2;
const VIEW_SIZE = HEAT_GRID_SIZE + 2 * MARGIN;
const MIN_OPACITY = 0.12;

/** Returns one path per heat level, so that a list row holds a few native views and not 81. */
function buildPathsByLevel(heatGrid: string): Map<number, string> {
  const paths = new Map<number, string>();
  [...heatGrid].map(Number).forEach((level, index) => {
    if (level === 0) return;
    const x = (index % HEAT_GRID_SIZE) + 0.08;
    const y = Math.floor(index / HEAT_GRID_SIZE) + 0.08;
    paths.set(level, `${paths.get(level) ?? ''}M${x} ${y}h.84v.84h-.84z`);
  });
  return paths;
}

/** A scan's circle, heat and pin in miniature. */
export function ScanThumbnail({
  heatGrid,
  size,
}: {
  heatGrid: string;
  size: number;
}): ReactElement {
  const colors = useColors();
  const circle = { cx: CENTRE, cy: CENTRE };
  return (
    <View aria-hidden className="overflow-hidden rounded-xl bg-mapGround">
      <Svg width={size} height={size} viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Circle {...circle} r={CENTRE} fill={colors.card} />
        {[...buildPathsByLevel(heatGrid)].map(([level, path]) => (
          <Path
            key={level}
            d={path}
            fill={colors.accent}
            fillOpacity={MIN_OPACITY + ((1 - MIN_OPACITY) * level) / MAX_HEAT_LEVEL}
          />
        ))}
        <Circle {...circle} r={CENTRE} fill="none" stroke={colors.ink} strokeWidth={0.16} />
        <Circle {...circle} r={0.55} fill={colors.card} stroke={colors.ink} strokeWidth={0.45} />
      </Svg>
    </View>
  );
}
