import * as fc from 'fast-check';

import { IDEA_IDS } from '@/domain/ideas/catalogue';

import { getFixtures } from './fixtures';
import { generateFloorPlan, getRequiredSize } from './generateFloorPlan';
import { areFacing, getArea, getOverlap } from './geometry';
import { ZONE_REQUIREMENTS } from './requirements';
import { getTypicalSize } from './shopSize';
import { ZONE_TRAITS } from './zoneKinds';

const EPSILON = 1e-4;
const buildSide = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
// Half of the sizes are small, where the constraints bind.
const sizes = fc.oneof(
  fc.record({ widthM: buildSide(1.5, 6), depthM: buildSide(2, 10) }),
  fc.record({ widthM: buildSide(1.5, 30), depthM: buildSide(2, 40) }),
);
let cases;

beforeAll(async () => {
  const randomInputs = await fc.sample(
    fc.record({ ideaId: fc.constantFrom(...IDEA_IDS), size: sizes }),
    { seed: 1, numRuns: 500 },
  );
  const extremeInputs = IDEA_IDS.flatMap((ideaId) => [
    { ideaId, size: { widthM: 1.5, depthM: 2 } },
    { ideaId, size: { widthM: 30, depthM: 40 } },
  ]);
  cases = [...randomInputs, ...extremeInputs].flatMap(({ ideaId, size }) => {
    const plan = generateFloorPlan(ideaId, size);
    return plan.fits ? plan.layouts.map((layout) => ({ ideaId, size, layout })) : [];
  });
});

function expectAll(predicate) {
  expect(cases.length).toBeGreaterThan(500);
  expect(cases.find((item) => !predicate(item))).toBeUndefined();
}

function contains(outer, inner) {
  const overlap = getOverlap(outer, inner);
  return overlap.x > inner.width - EPSILON && overlap.y > inner.depth - EPSILON;
}

function areDisjoint(rects) {
  return rects.every((a, index) =>
    rects.slice(index + 1).every((b) => Math.min(...Object.values(getOverlap(a, b))) < EPSILON),
  );
}

test('zones and aisles stay inside the shop', () => {
  expectAll(({ size, layout }) =>
    [...layout.zones, ...layout.aisles].every((rect) =>
      contains({ x: 0, y: 0, width: size.widthM, depth: size.depthM }, rect),
    ),
  );
});

test('zones and aisles never overlap', () => {
  expectAll(({ layout }) => areDisjoint([...layout.zones, ...layout.aisles]));
});

test('every zone opens onto an aisle', () => {
  expectAll(({ layout }) =>
    layout.zones.every((zone) => layout.aisles.some((aisle) => areFacing(zone, aisle, 0))),
  );
});

test('every aisle is reached from the door', () => {
  expectAll(({ layout: { aisles, doorX, aisleWidthM } }) => {
    const [first, ...others] = aisles;
    const door = { x: doorX, y: 0, width: aisleWidthM, depth: 0 };
    return contains(first, door) && others.every((aisle) => areFacing(first, aisle, 0));
  });
});

test('aisles are at least 0.9 m wide', () => {
  expectAll(({ layout: { aisles, shape } }) => {
    const [first, crossAisle] = aisles;
    const width = shape === 'front' ? first.depth : first.width;
    return Math.min(width, crossAisle?.depth ?? width) >= 0.9;
  });
});

test('every essential zone is present, and every zone has its minimum size', () => {
  expectAll(({ ideaId, layout }) =>
    ZONE_REQUIREMENTS[ideaId].zones.every(({ kind, minAreaM2, isOptional }) => {
      const zone = layout.zones.find((item) => item.kind === kind);
      if (!zone) return isOptional;
      const shortSide = Math.min(zone.width, zone.depth);
      return (
        getArea(zone) > minAreaM2 - EPSILON && shortSide > ZONE_TRAITS[kind].minSideM - EPSILON
      );
    }),
  );
});

test('zones that work together are at most an aisle apart', () => {
  expectAll(({ ideaId, layout }) =>
    ZONE_REQUIREMENTS[ideaId].adjacentPairs.every((pair) => {
      const [first, second] = layout.zones.filter(({ kind }) => pair.includes(kind));
      return !second || areFacing(first, second, layout.aisleWidthM);
    }),
  );
});

test('fixtures stay inside their zone', () => {
  expectAll(({ layout }) =>
    layout.zones.every((zone) => getFixtures(zone).every((fixture) => contains(zone, fixture))),
  );
});

test('a roomy shop gets three layouts with different aisles', () => {
  const { layouts } = generateFloorPlan('cafe', { widthM: 7, depthM: 10 });

  expect(new Set(layouts.map(({ shape }) => shape)).size).toBe(3);
});

test('a tea stall fits 1.5 × 2 m by leaving out optional zones', () => {
  expect(generateFloorPlan('tea_stall', { widthM: 1.5, depthM: 2 })).toMatchObject({
    fits: true,
    omittedZones: ['bench', 'wash'],
  });
});

test('too small a shop gets the size that the trade needs', () => {
  expect(generateFloorPlan('restaurant', { widthM: 3, depthM: 4 })).toEqual({
    fits: false,
    requiredSize: getRequiredSize('restaurant'),
  });
});

test('every trade fits its required size', () => {
  expect(IDEA_IDS.filter((id) => !generateFloorPlan(id, getRequiredSize(id)).fits)).toEqual([]);
});

test('every trade fits its typical size', () => {
  expect(IDEA_IDS.filter((id) => !generateFloorPlan(id, getTypicalSize(id)).fits)).toEqual([]);
});

test('a shop larger on both sides than the required size always fits', async () => {
  const property = fc.property(
    fc.constantFrom(...IDEA_IDS),
    buildSide(0, 8),
    buildSide(0, 8),
    (id, extraWidth, extraDepth) => {
      const { widthM, depthM } = getRequiredSize(id);
      return generateFloorPlan(id, { widthM: widthM + extraWidth, depthM: depthM + extraDepth })
        .fits;
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 300 });
});
