import type { ZoneKind, ZoneRule } from '../types';

export function requireZone(kind: ZoneKind, minAreaM2: number, growthWeight: number): ZoneRule {
  return { kind, minAreaM2, growthWeight, isOptional: false };
}

export function allowZone(kind: ZoneKind, minAreaM2: number, growthWeight: number): ZoneRule {
  return { kind, minAreaM2, growthWeight, isOptional: true };
}
