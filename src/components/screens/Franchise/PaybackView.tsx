import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoDemandNotice } from '@/components/ideas/NoDemandNotice';
import { MapSheetScrollView } from '@/components/map/MapSheetContent';
import { Card } from '@/components/ui/Card';
import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure, WorkingSteps } from '@/components/ui/Working';
import type { BrandEstimate } from '@/domain/franchise/rankBrands';
import type { FranchiseBrand } from '@/domain/franchise/types';
import { SQUARE_METRES_PER_SQUARE_FOOT } from '@/domain/geo/units';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import { useSettingsStore } from '@/stores/useSettingsStore';
import { formatArea, formatMoneyRange, formatMonth } from '@/utils/format';
import { formatExactPercent } from '@/utils/numbers';

import { BrandScoreCard } from './BrandScoreCard';
import { PaybackCard } from './PaybackCard';
import { getPaybackSteps } from './paybackSteps';
import type { BrandViewProps } from './types';

function FigureRow({
  label,
  value,
  isLoss,
}: {
  label: string;
  value: string;
  isLoss?: boolean;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center justify-between gap-3">
      <Text>{label}</Text>
      <Text
        variant="cardTitle"
        className={isLoss ? 'shrink text-right text-danger' : 'shrink text-right'}
      >
        {value}
      </Text>
    </View>
  );
}

interface CardProps {
  estimate: BrandEstimate;
  /** The floor area in the user's units. */
  area: string;
}

function MonthCard({ estimate, area }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { low, high } = estimate.projection;
  return (
    <Card className="gap-2">
      <Text variant="cardTitle" role="heading">
        {t('franchise.money.title')}
      </Text>
      <FigureRow
        label={t('franchise.money.revenue')}
        value={formatMoneyRange(low.revenue, high.revenue)}
      />
      <FigureRow
        label={t('franchise.money.profit')}
        value={formatMoneyRange(low.profit, high.profit)}
        isLoss={low.profit < 0}
      />
      <Text variant="caption" className="mb-1">
        {t('franchise.money.profitNote')}
      </Text>
      <WorkingDisclosure>
        <WorkingSteps steps={getPaybackSteps(estimate, area)} />
      </WorkingDisclosure>
    </Card>
  );
}

function TermsCard({ brand, estimate, area }: CardProps & { brand: FranchiseBrand }): ReactElement {
  const { t } = useTranslation();
  const { investment } = estimate;

  function describeRoyalty(): string {
    if (brand.royalty === null)
      return t('franchise.money.unknownRoyalty', { share: formatExactPercent(estimate.royalty) });
    return brand.royalty === 0
      ? t('franchise.money.noRoyalty')
      : t('franchise.money.salesShare', { share: formatExactPercent(brand.royalty) });
  }

  return (
    <Card className="gap-2">
      <Text variant="cardTitle" role="heading">
        {t('franchise.money.termsTitle')}
      </Text>
      <FigureRow
        label={t('franchise.investment')}
        value={formatMoneyRange(investment.min, investment.max)}
      />
      <FigureRow label={t('franchise.money.royalty')} value={describeRoyalty()} />
      <FigureRow label={t('franchise.money.area')} value={area} />
      {brand.note !== '' && <Text className="mt-1">{brand.note}</Text>}
      <Text variant="caption">
        {t(brand.isVerified ? 'franchise.money.asOf' : 'franchise.money.unverifiedAsOf', {
          month: formatMonth(brand.asOf),
        })}
      </Text>
    </Card>
  );
}

export function PaybackView({
  scan,
  rankedBrand,
  estimate,
}: BrandViewProps & { estimate: BrandEstimate }): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useSettingsStore((state) => state.unitSystem);
  const { brand, territory, hasDemand } = rankedBrand;
  const area = formatArea(estimate.areaSqFt * SQUARE_METRES_PER_SQUARE_FOOT, unitSystem);
  return (
    <MapSheetScrollView>
      <PaybackCard brand={brand} projection={estimate.projection} />
      {hasFewBusinesses(scan) && (
        <Notice tone="warning" message={t('franchise.notices.fewBusinesses')} />
      )}
      <MonthCard estimate={estimate} area={area} />
      <TermsCard brand={brand} estimate={estimate} area={area} />
      {hasDemand ? (
        <BrandScoreCard estimate={estimate} verdict={territory.verdict} />
      ) : (
        <NoDemandNotice />
      )}
      <EstimatesNote />
    </MapSheetScrollView>
  );
}
