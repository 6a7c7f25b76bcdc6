import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDemandNotice } from '@/components/ideas/NoDemandNotice';
import { Notice } from '@/components/ui/Notice';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import type { RankedBrand } from '@/domain/franchise/rankBrands';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import type { ScanResult } from '@/domain/scan/types';

interface RankingNoticesProps {
  scan: ScanResult;
  brands: RankedBrand[];
  hasMapData: boolean;
}

/** What the reader must know before trusting the ranking. */
export function RankingNotices({ scan, brands, hasMapData }: RankingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const hasDemand = brands.every((brand) => brand.hasDemand);
  const isAnyProfitable = brands.some(
    ({ estimate }) => (estimate?.projection.middle.profit ?? 0) > 0,
  );
  return (
    <>
      <SampleDataNotice scan={scan} />
      {!hasMapData && <Notice tone="warning" message={t('franchise.notices.noMapData')} />}
      {hasMapData && hasFewBusinesses(scan) && (
        <Notice tone="warning" message={t('franchise.notices.fewBusinesses')} />
      )}
      {!hasDemand && <NoDemandNotice />}
      {hasDemand && !isAnyProfitable && <Notice message={t('franchise.notices.noProfit')} />}
    </>
  );
}
