import times from 'lodash/times';

import type { Fixture, Rect, Zone } from './types';
import { type FixtureRule, ZONE_TRAITS } from './zoneKinds';

const MARGIN_M = 0.06;
const MAX_COUNTER_COUNT = 3;

/** A fixture's extent on one axis of its zone. */
interface Span {
  start: number;
  size: number;
}

/** Centres as many items of `size` as fit in `length`, or shrinks one that does not fit. */
function spaceEvenly(length: number, size: number, gap: number, maxCount = Infinity): Span[] {
  const usableLength = length - 2 * MARGIN_M;
  if (usableLength <= size) return [{ start: MARGIN_M, size: usableLength }];
  const count = Math.min(maxCount, Math.floor((usableLength + gap) / (size + gap)));
  const firstStart = (length - count * (size + gap) + gap) / 2;
  return times(count, (index) => ({ start: firstStart + index * (size + gap), size }));
}

/** Returns the fixtures' spans away from the aisle, in a zone of `thickness`. */
function getDepthSpans({ arrangement, depth, gap }: FixtureRule, thickness: number): Span[] {
  const size = Math.min(depth, thickness - 2 * MARGIN_M);
  const wallSpan = { start: thickness - MARGIN_M - size, size };
  switch (arrangement) {
    case 'front':
      return [{ start: MARGIN_M, size }];
    case 'wall':
      return [wallSpan];
    case 'rows': {
      const rowCount = Math.floor((thickness - 2 * MARGIN_M + gap) / (size + gap));
      return times(rowCount, (index) => ({ start: wallSpan.start - index * (size + gap), size }));
    }
    case 'grid':
      return spaceEvenly(thickness, depth, gap);
  }
}

/** Returns the fixtures' spans along the aisle, in a zone of `length`. */
function getLengthSpans(rule: FixtureRule, length: number, rowCount: number): Span[] {
  if (rule.arrangement === 'front') {
    return spaceEvenly(length, rule.length, rule.gap, MAX_COUNTER_COUNT);
  }
  if (rule.arrangement !== 'rows') return spaceEvenly(length, rule.length, rule.gap);
  // Shelves stand end to end; with several rows, one bay stays open as the way between them.
  const bays = spaceEvenly(length, rule.length, 0);
  const openIndex = rowCount > 1 && bays.length > 1 ? Math.floor(bays.length / 2) : -1;
  return bays.filter((_, index) => index !== openIndex);
}

function toPlanRect(zone: Zone, along: Span, away: Span): Rect {
  if (zone.access === 'front') {
    return { x: zone.x + along.start, y: zone.y + away.start, width: along.size, depth: away.size };
  }
  const offsetX = zone.access === 'left' ? away.start : zone.width - away.start - away.size;
  return { x: zone.x + offsetX, y: zone.y + along.start, width: away.size, depth: along.size };
}

export function getFixtures(zone: Zone): Fixture[] {
  const rule = ZONE_TRAITS[zone.kind].fixture;
  const isRow = zone.access === 'front';
  const depthSpans = getDepthSpans(rule, isRow ? zone.depth : zone.width);
  const lengthSpans = getLengthSpans(rule, isRow ? zone.width : zone.depth, depthSpans.length);
  return depthSpans.flatMap((away) =>
    lengthSpans.map((along) => ({ kind: rule.kind, ...toPlanRect(zone, along, away) })),
  );
}
