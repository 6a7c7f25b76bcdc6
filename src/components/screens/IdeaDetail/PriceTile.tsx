import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Text } from '@/components/ui/Text';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import { MIN_SHOPS_FOR_PRICE } from '@/domain/ideas/price';
import { formatRupees } from '@/utils/format';
import { formatPercent } from '@/utils/numbers';

import { ExplainedTile } from './ExplainedTile';

const MAX_PRICE_LEVEL = 4;

export function PriceTile({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const { basis, baseLevel, shopCount, brandedCount, typicalBill } = idea.working.price;
  const level = t('ideaDetail.price.level', { level: idea.priceLevel });
  const { ticket, monthlyFee } = CATALOGUE[idea.id];
  const steps = [
    {
      label: t('ideaDetail.price.steps.base'),
      value: t('ideaDetail.price.level', { level: baseLevel }),
    },
    {
      label: t('ideaDetail.price.steps.cost'),
      explanation: t('ideaDetail.price.steps.costNote', { share: formatPercent(scan.costIndex) }),
    },
    {
      label: t('ideaDetail.price.steps.branded'),
      value: t('ideaDetail.price.steps.brandedValue', { brandedCount, shopCount }),
      explanation:
        basis === 'local'
          ? t('ideaDetail.price.steps.brandedNote')
          : t('ideaDetail.price.steps.tooFewNote', { minimum: MIN_SHOPS_FOR_PRICE }),
    },
    { label: t('ideaDetail.price.steps.result'), value: level },
    {
      label: t('ideaDetail.price.steps.bill'),
      value: formatRupees(typicalBill),
      explanation: monthlyFee
        ? t('ideaDetail.price.steps.feeNote', { amount: formatRupees(monthlyFee) })
        : t('ideaDetail.price.steps.billNote', { amount: formatRupees(ticket) }),
    },
  ];
  return (
    <ExplainedTile
      value={
        <Text variant="heading" aria-label={level}>
          {'₹'.repeat(idea.priceLevel)}
          <Text variant="heading" className="text-handle">
            {'₹'.repeat(MAX_PRICE_LEVEL - idea.priceLevel)}
          </Text>
        </Text>
      }
      label={t('ideaDetail.price.label')}
      detail={t(`ideaDetail.price.${monthlyFee ? 'fee' : 'bill'}`, {
        amount: formatRupees(typicalBill),
      })}
      basis={t(`ideaDetail.basis.${basis}`, { count: shopCount })}
      sheetTitle={t('ideaDetail.price.label')}
      steps={steps}
    />
  );
}
