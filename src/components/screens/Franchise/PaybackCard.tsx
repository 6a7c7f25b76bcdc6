import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { MAX_PAYBACK_MONTHS } from '@/domain/franchise/rankBrands';
import type { FranchiseBrand } from '@/domain/franchise/types';
import type { Projection } from '@/domain/money/types';

import { formatClaimedPayback, formatPayback } from './formatPayback';

interface PaybackBarProps {
  label: string;
  value: string;
  /** `Infinity` fills the bar. */
  monthCount: number;
  color: ColorName;
}

function PaybackBar({ label, value, monthCount, color }: PaybackBarProps): ReactElement {
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="flex-1 font-medium text-ink">
          {label}
        </Text>
        <Text variant="label" className="font-bold text-ink">
          {value}
        </Text>
      </View>
      <ProgressBar share={monthCount / MAX_PAYBACK_MONTHS} color={color} />
    </View>
  );
}

interface PaybackCardProps {
  brand: FranchiseBrand;
  projection: Projection;
}

/** The modelled payback beside the brand's claim. */
export function PaybackCard({ brand, projection }: PaybackCardProps): ReactElement {
  const { t } = useTranslation();
  const { paybackMonth } = projection.middle;
  return (
    <Card className="gap-3">
      <View accessible>
        <Text variant="label">{t('franchise.payback.label')}</Text>
        <Text variant="hero" className={paybackMonth === null ? 'text-danger' : undefined}>
          {formatPayback(paybackMonth)}
        </Text>
        <Text>
          {t(paybackMonth === null ? 'franchise.payback.lossNote' : 'franchise.payback.meaning')}
        </Text>
      </View>
      {(['middle', 'low'] as const).map((scenario) => {
        const month = projection[scenario].paybackMonth;
        return (
          <PaybackBar
            key={scenario}
            label={t(`franchise.payback.scenarios.${scenario}`)}
            value={formatPayback(month)}
            monthCount={month ?? Infinity}
            color={month === null ? 'danger' : 'ink'}
          />
        );
      })}
      <PaybackBar
        label={t('franchise.payback.claimLabel')}
        value={formatClaimedPayback(brand)}
        monthCount={brand.paybackMonths ?? 0}
        color="accent"
      />
      {brand.paybackMonths !== null && (
        <Text variant="caption">
          {t(
            brand.isVerified
              ? 'franchise.payback.claimNote'
              : 'franchise.payback.unverifiedClaimNote',
          )}
        </Text>
      )}
    </Card>
  );
}
