import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { type Arrangement, buildLayout, MIN_AISLE_WIDTH_M, type Shop } from './buildLayout';
import { areFacing } from './geometry';
import { getLayoutCost } from './layoutCost';
import type { ZoneTarget } from './strips';
import type { AisleShape, Layout, ShopSize, ZoneRequirements, ZoneRule } from './types';
import { ZONE_TRAITS } from './zoneKinds';

const MAX_AISLE_WIDTH_M = 1.8;
const AISLE_SHARE_OF_SHORT_SIDE = 0.12;
const MAX_LAYOUT_COUNT = 3;
/** An alternative that costs this much more than the best layout is not worth showing. */
const MAX_EXTRA_COST = 2;

function getAisleWidth({ widthM, depthM }: ShopSize): number {
  const width = Math.round(10 * AISLE_SHARE_OF_SHORT_SIDE * Math.min(widthM, depthM)) / 10;
  return clamp(width, MIN_AISLE_WIDTH_M, MAX_AISLE_WIDTH_M);
}

/** Shares out the floor beside one aisle. What a capped zone cannot use goes to the main zone. */
function getTargets({ widthM, depthM, aisleWidthM }: Shop, rules: ZoneRule[]): ZoneTarget[] {
  const usableArea = widthM * depthM - aisleWidthM * Math.max(widthM, depthM);
  const spareArea = Math.max(0, usableArea - sumBy(rules, 'minAreaM2'));
  const areaPerWeight = spareArea / sumBy(rules, 'growthWeight');
  const [main, ...others] = rules.map(({ kind, minAreaM2, growthWeight }) => {
    const { minSideM, maxAreaM2 } = ZONE_TRAITS[kind];
    const targetAreaM2 = Math.min(maxAreaM2, minAreaM2 + growthWeight * areaPerWeight);
    return { kind, minAreaM2, minSideM, targetAreaM2 };
  });
  const mainArea = Math.max(main.minAreaM2, usableArea - sumBy(others, 'targetAreaM2'));
  return [{ ...main, targetAreaM2: mainArea }, ...others];
}

function getPermutations<Item>(items: Item[]): Item[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((first) =>
    getPermutations(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
  );
}

/** Lists every arrangement but mirror images: the left side never has fewer zones than the right. */
function getArrangements(targets: ZoneTarget[]): Arrangement[] {
  const arrangements: Arrangement[] = [];
  for (const order of getPermutations(targets)) {
    for (let leftCount = 0; leftCount <= order.length; leftCount++) {
      const maxRightCount = Math.min(leftCount, order.length - leftCount);
      for (let rightCount = 0; rightCount <= maxRightCount; rightCount++) {
        arrangements.push({
          left: order.slice(0, leftCount),
          right: order.slice(leftCount, leftCount + rightCount),
          back: order.slice(leftCount + rightCount),
        });
      }
    }
  }
  return arrangements;
}

function meetsAdjacency(layout: Layout, pairs: ZoneRequirements['adjacentPairs']): boolean {
  return pairs.every((pair) => {
    const [first, second] = layout.zones.filter(({ kind }) => pair.includes(kind));
    if (!second) return true;
    const isAcrossAisle = first.access !== second.access;
    return areFacing(first, second, isAcrossAisle ? layout.aisleWidthM : 0);
  });
}

/** Returns the best layout of up to three aisle shapes, best first; none when nothing fits. */
export function searchLayouts(size: ShopSize, requirements: ZoneRequirements): Layout[] {
  const shop = { ...size, aisleWidthM: getAisleWidth(size) };
  const targets = getTargets(shop, requirements.zones);
  const targetAreas = new Map(targets.map(({ kind, targetAreaM2 }) => [kind, targetAreaM2]));

  const bestByShape = new Map<AisleShape, { layout: Layout; cost: number }>();
  for (const arrangement of getArrangements(targets)) {
    const layout = buildLayout(shop, arrangement);
    if (!layout || !meetsAdjacency(layout, requirements.adjacentPairs)) continue;
    const cost = getLayoutCost(layout, shop, targetAreas);
    if (cost < (bestByShape.get(layout.shape)?.cost ?? Infinity)) {
      bestByShape.set(layout.shape, { layout, cost });
    }
  }

  const ranked = [...bestByShape.values()].sort((a, b) => a.cost - b.cost);
  return ranked
    .filter(({ cost }) => cost <= ranked[0].cost + MAX_EXTRA_COST)
    .slice(0, MAX_LAYOUT_COUNT)
    .map(({ layout }) => layout);
}
