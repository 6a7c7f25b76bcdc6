import type { components } from '@/http/schema';

type Schemas = components['schemas'];

export type AreaTier = Schemas['AreaTier'];
export type Category = Schemas['Category'];
export type ClosedShop = Schemas['ClosedShop'];
export type Competitor = Schemas['Competitor'];
export type HeatCell = Schemas['HeatCell'];
export type Locality = Schemas['Locality'];
export type OpeningHours = Schemas['OpeningHours'];
export type Poi = Schemas['Poi'];
export type PoiKind = Schemas['PoiKind'];
export type PoiType = Schemas['PoiType'];
export type PopulationCell = Schemas['PopulationCell'];
export type ScanRequest = Schemas['ScanRequest'];
export type ScanResult = Schemas['ScanResult'];
export type RadiusM = ScanResult['radiusM'];
