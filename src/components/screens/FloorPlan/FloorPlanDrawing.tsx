import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect as SvgRect, Text as SvgText } from 'react-native-svg';

import { getFixtures } from '@/domain/floorPlan/fixtures';
import type { Layout, Rect, ShopSize } from '@/domain/floorPlan/types';
import type { UnitSystem } from '@/domain/geo/units';
import { useColors } from '@/hooks/useTheme';
import { formatLength } from '@/utils/format';

import { type Box, FIXTURE_DRAWERS } from './fixturePaths';
import { ZoneLabel } from './ZoneLabel';
import type { StyledZone } from './zoneStyles';

/** The screen's gutters and the card's padding. */
const HORIZONTAL_CHROME = 60;
const MAX_PLAN_HEIGHT = 380;
const MARGIN = { top: 32, left: 32, right: 32, bottom: 26 };
const DIMENSION_OFFSET = 12;
const WALL_WIDTH = 3;
const LABEL_PROPS = {
  fontFamily: 'Geist_600SemiBold',
  fontSize: 11.5,
  textAnchor: 'middle',
} as const;

function Dimensions({
  plan,
  width,
  depth,
}: {
  plan: Box;
  width: string;
  depth: string;
}): ReactElement {
  const { muted } = useColors();
  const lineX = plan.left - DIMENSION_OFFSET;
  const lineY = plan.top - DIMENSION_OFFSET;
  const widthLine = `M${plan.left} ${lineY - 3}v6m0 -3h${plan.width}m0 -3v6`;
  const depthLine = `M${lineX - 3} ${plan.top}h6m-3 0v${plan.height}m-3 0h6`;
  return (
    <G>
      <Path d={widthLine + depthLine} stroke={muted} fill="none" />
      <SvgText {...LABEL_PROPS} x={plan.left + plan.width / 2} y={lineY - 6} fill={muted}>
        {width}
      </SvgText>
      <G transform={`translate(${lineX - 6} ${plan.top + plan.height / 2}) rotate(-90)`}>
        <SvgText {...LABEL_PROPS} fill={muted}>
          {depth}
        </SvgText>
      </G>
    </G>
  );
}

/** The walls, with the door and its swing at the bottom edge. */
function Walls({ plan, door }: { plan: Box; door: Box }): ReactElement {
  const { t } = useTranslation();
  const { ink, muted } = useColors();
  const { left, top, width } = door;
  const walls = `M${left} ${top}H${plan.left}V${plan.top}h${plan.width}V${top}H${left + width}`;
  const swing = `M${left} ${top}v${-width}a${width} ${width} 0 0 1 ${width} ${width}`;
  return (
    <G>
      <Path d={swing} stroke={muted} fill="none" />
      <Path d={walls} stroke={ink} strokeWidth={WALL_WIDTH} fill="none" />
      <SvgText {...LABEL_PROPS} x={left + width / 2} y={top + 18} fill={ink}>
        {t('floorPlan.entrance')}
      </SvgText>
    </G>
  );
}

function ZoneShape({
  zone,
  toBox,
}: {
  zone: StyledZone;
  toBox: (rect: Rect) => Box;
}): ReactElement {
  const colors = useColors();
  const color = colors[zone.color];
  const { left, top, width, height } = toBox(zone);
  const fixtures = getFixtures(zone).map((fixture) =>
    FIXTURE_DRAWERS[fixture.kind](toBox(fixture)),
  );
  return (
    <G>
      <SvgRect
        x={left}
        y={top}
        width={width}
        height={height}
        fill={color}
        fillOpacity={0.16}
        stroke={colors.card}
        strokeWidth={2}
      />
      <Path
        d={fixtures.join('')}
        stroke={color}
        fill={color}
        fillOpacity={0.18}
        fillRule="evenodd"
        strokeLinejoin="round"
      />
    </G>
  );
}

interface FloorPlanDrawingProps {
  size: ShopSize;
  layout: Layout;
  zones: StyledZone[];
  unitSystem: UnitSystem;
}

/** Draws `layout` to scale, with the shop front at the bottom. */
export function FloorPlanDrawing({
  size,
  layout,
  zones,
  unitSystem,
}: FloorPlanDrawingProps): ReactElement {
  const { t } = useTranslation();
  const maxPlanWidth = useWindowDimensions().width - HORIZONTAL_CHROME - MARGIN.left - MARGIN.right;
  const pointsPerMetre = Math.min(maxPlanWidth / size.widthM, MAX_PLAN_HEIGHT / size.depthM);
  const toBox = ({ x, y, width, depth }: Rect): Box => ({
    left: MARGIN.left + x * pointsPerMetre,
    top: MARGIN.top + (size.depthM - y - depth) * pointsPerMetre,
    width: width * pointsPerMetre,
    height: depth * pointsPerMetre,
  });
  const plan = toBox({ x: 0, y: 0, width: size.widthM, depth: size.depthM });
  const door = toBox({ x: layout.doorX, y: 0, width: layout.aisleWidthM, depth: 0 });
  const width = formatLength(size.widthM, unitSystem);
  const depth = formatLength(size.depthM, unitSystem);
  return (
    <View
      accessible
      role="img"
      aria-label={t('floorPlan.drawingLabel', { width, depth })}
      className="self-center"
    >
      <Svg
        width={plan.left + plan.width + MARGIN.right}
        height={plan.top + plan.height + MARGIN.bottom}
      >
        {zones.map((zone) => (
          <ZoneShape key={zone.kind} zone={zone} toBox={toBox} />
        ))}
        <Walls plan={plan} door={door} />
        <Dimensions plan={plan} width={width} depth={depth} />
      </Svg>
      {zones.map((zone) => (
        <ZoneLabel key={zone.kind} zone={zone} box={toBox(zone)} unitSystem={unitSystem} />
      ))}
    </View>
  );
}
