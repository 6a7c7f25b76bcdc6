import sumBy from 'lodash/sumBy';

import type { Shop } from './buildLayout';
import { areFacing, getArea } from './geometry';
import type { Layout, Zone, ZoneKind } from './types';
import { ZONE_TRAITS } from './zoneKinds';

const WEIGHTS = { area: 3, elongation: 0.25, depth: 1, entrance: 2, aisle: 3, hygiene: 1.5 };
/** A zone longer than this many times its width is hard to furnish. */
const MAX_COMFORTABLE_ASPECT = 2.5;

function getZoneCost(zone: Zone, targetAreaM2: number, layout: Layout, shop: Shop): number {
  const { preferredDepth } = ZONE_TRAITS[zone.kind];
  const areaError = Math.abs(getArea(zone) - targetAreaM2) / (shop.widthM * shop.depthM);
  const aspect = Math.max(zone.width / zone.depth, zone.depth / zone.width);
  const depthError = Math.abs((zone.y + zone.depth / 2) / shop.depthM - preferredDepth);
  const isEntranceZone = preferredDepth === 0;
  const doorDistance =
    zone.y +
    Math.max(0, zone.x - layout.doorX - shop.aisleWidthM, layout.doorX - zone.x - zone.width);
  return (
    WEIGHTS.area * areaError +
    WEIGHTS.elongation * Math.max(0, Math.log2(aspect / MAX_COMFORTABLE_ASPECT)) +
    WEIGHTS.depth * depthError +
    (isEntranceZone ? (WEIGHTS.entrance * doorDistance) / shop.depthM : 0)
  );
}

function isToiletBesideKitchen({ zones }: Layout): boolean {
  const toilet = zones.find(({ kind }) => kind === 'toilet');
  const kitchen = zones.find(({ kind }) => kind === 'kitchen');
  return toilet !== undefined && kitchen !== undefined && areFacing(toilet, kitchen, 0);
}

/** Returns how far `layout` is from ideal; lower is better. */
export function getLayoutCost(
  layout: Layout,
  shop: Shop,
  targetAreas: Map<ZoneKind, number>,
): number {
  const aisleShare = sumBy(layout.aisles, getArea) / (shop.widthM * shop.depthM);
  return (
    sumBy(layout.zones, (zone) =>
      getZoneCost(zone, targetAreas.get(zone.kind) ?? 0, layout, shop),
    ) +
    WEIGHTS.aisle * aisleShare +
    (isToiletBesideKitchen(layout) ? WEIGHTS.hygiene : 0)
  );
}
