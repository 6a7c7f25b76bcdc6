import { SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import type { FranchiseBrand, Outlet, OutletSweep } from '@/domain/franchise/types';

import { getPosition } from './scanBuilders';

/** Builds a café brand that is open to individuals and profitable in `buildBusyScan`. */
export function buildBrand(overrides: Partial<FranchiseBrand> = {}): FranchiseBrand {
  const name = overrides.name ?? 'Chai Adda';
  return {
    id: name.toLowerCase().replace(/\W+/g, '_'),
    name,
    aliases: [],
    ideaId: 'cafe',
    individualsAllowed: true,
    isDoubtful: false,
    investMin: 1_500_000,
    investMax: 2_500_000,
    areaSqFt: 200,
    avgTicket: 150,
    billsPerDay: 120,
    staffCount: 3,
    margin: 0.45,
    royalty: 0.05,
    paybackMonths: 21,
    paybackMonthsMin: 18,
    paybackMonthsMax: 24,
    protectedRadiusM: null,
    asOf: '2027-01-01',
    isVerified: true,
    note: '',
    outlets: [],
    ...overrides,
  };
}

/** Builds an outlet of `brand`, `eastM` and `northM` metres from `PIN`. */
export function buildOutlet(brand: FranchiseBrand, eastM: number, northM = 0): Outlet {
  return {
    placeId: `${brand.id}:${eastM},${northM}`,
    brandId: brand.id,
    name: brand.name,
    ...getPosition(eastM, northM),
    distanceM: Math.round(Math.hypot(eastM, northM)),
  };
}

export function buildSweep(overrides: Partial<OutletSweep> = {}): OutletSweep {
  return {
    outlets: [],
    radiusM: SWEEP_RADIUS_M,
    mapDataDate: '2026-11-01',
    isFullyCovered: true,
    isSample: false,
    ...overrides,
  };
}
