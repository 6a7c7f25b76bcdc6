import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ScoreBar } from '@/components/ui/ScoreBar';
import { Text } from '@/components/ui/Text';
import { WorkingDisclosure, WorkingSteps } from '@/components/ui/Working';
import {
  BRAND_FACTOR_WEIGHTS,
  BRAND_FACTORS,
  type BrandEstimate,
  FULL_SCORE_PAYBACK_MONTHS,
  FULL_SCORE_PROFIT_MARGIN,
} from '@/domain/franchise/rankBrands';
import type { Verdict } from '@/domain/franchise/territory';
import { buildScoreSteps } from '@/utils/buildScoreSteps';
import { formatPercent } from '@/utils/numbers';

import { formatPayback, MAX_PAYBACK_YEARS } from './formatPayback';

interface BrandScoreCardProps {
  estimate: BrandEstimate;
  verdict: Verdict;
}

export function BrandScoreCard({ estimate, verdict }: BrandScoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { profitMargin, projection } = estimate;
  const details = {
    profitMargin:
      profitMargin !== null && profitMargin > 0
        ? t('franchise.money.salesShare', { share: formatPercent(profitMargin) })
        : t('franchise.money.noProfit'),
    payback: formatPayback(projection.middle.paybackMonth),
    territory: t(`franchise.verdicts.${verdict}`),
  };
  const factors = BRAND_FACTORS.map((factor) => ({
    label: t(`franchise.factors.${factor}.label`),
    detail: details[factor],
    score: estimate.factors[factor],
    weight: BRAND_FACTOR_WEIGHTS[factor],
    explanation: t(`franchise.factors.${factor}.working`, {
      margin: formatPercent(FULL_SCORE_PROFIT_MARGIN),
      months: FULL_SCORE_PAYBACK_MONTHS,
      years: MAX_PAYBACK_YEARS,
    }),
  }));
  return (
    <Card className="gap-3.5">
      <Text variant="cardTitle" role="heading">
        {t('ideaDetail.score.title', { score: estimate.score })}
      </Text>
      {factors.map(({ label, detail, score }) => (
        <ScoreBar key={label} label={label} detail={detail} score={score} />
      ))}
      <WorkingDisclosure>
        <WorkingSteps steps={buildScoreSteps(factors, estimate.score)} />
      </WorkingDisclosure>
    </Card>
  );
}
