import type { RankedBrand } from '@/domain/franchise/rankBrands';
import type { OutletSweep } from '@/domain/franchise/types';
import type { ScanResult } from '@/domain/scan/types';

export interface BrandViewProps {
  scan: ScanResult;
  rankedBrand: RankedBrand;
  sweep: OutletSweep;
}
