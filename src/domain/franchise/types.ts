import type { components } from '@/http/schema';

type Schemas = components['schemas'];

export type FranchiseBrand = Schemas['FranchiseBrand'];
export type Outlet = Schemas['Outlet'];
export type OutletSweep = Schemas['OutletSweep'];

/** What the server knows about franchises around one pin. */
export interface FranchiseData {
  brands: FranchiseBrand[];
  sweep: OutletSweep;
}

/** The protected radii that brands quoted to the user, in metres, by brand id. */
export type QuotedRadii = Partial<Record<string, number>>;
