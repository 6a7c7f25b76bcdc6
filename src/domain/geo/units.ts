export const UNIT_SYSTEMS = ['metres', 'feet'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METRES_PER_FOOT = 0.3048;
export const FEET_PER_MILE = 5280;
export const SQUARE_METRES_PER_SQUARE_FOOT = METRES_PER_FOOT ** 2;
export const METRES_PER_UNIT: Record<UnitSystem, number> = { metres: 1, feet: METRES_PER_FOOT };
