import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumGate } from '@/components/premium/PremiumGate';
import { ScanLoader } from '@/components/scan/ScanLoader';
import { Header } from '@/components/ui/Header';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { splitAddress } from '@/domain/scan/address';
import type { ScanResult } from '@/domain/scan/types';
import { useRankedBrands } from '@/hooks/useRankedBrands';

import { BrandViews } from './BrandViews';
import { PendingState } from './PendingState';

function Brand({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const { brandId } = useLocalSearchParams<{ brandId: string }>();
  const ranking = useRankedBrands(scan);
  if (ranking.status !== 'ready') {
    return (
      <Screen>
        <Header />
        <ScreenScrollView>
          <PendingState ranking={ranking} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const rankedBrand = ranking.brands.find(({ brand }) => brand.id === brandId);
  if (!rankedBrand) return <NotFoundScreen />;
  const { rank, brand, estimate, hasDemand } = rankedBrand;
  const hasScore = estimate !== null && hasDemand;
  const { area } = splitAddress(scan.address);
  return (
    <Screen>
      <Header
        title={brand.name}
        subtitle={hasScore ? t('ideaDetail.rankIn', { rank, area }) : scan.address}
        trailing={hasScore && <ScoreRing score={estimate.score} size={44} />}
      />
      <BrandViews scan={scan} rankedBrand={rankedBrand} sweep={ranking.sweep} />
    </Screen>
  );
}

export function BrandScreen(): ReactElement {
  return (
    <PremiumGate feature="franchise">
      <ScanLoader>{(scan) => <Brand scan={scan} />}</ScanLoader>
    </PremiumGate>
  );
}
