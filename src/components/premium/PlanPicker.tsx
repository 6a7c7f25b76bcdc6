import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { MONTHS_PER_YEAR } from '@/constants/time';
import type { Plan } from '@/services/billing';
import { formatRupees } from '@/utils/format';
import { formatPercent } from '@/utils/numbers';

/** Returns the share that `plan` saves against paying monthly, rounded down to a whole percent. */
function getSavingShare(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  if (plan.period !== 'yearly' || !monthlyPlan) return 0;
  return (
    Math.floor(100 - (100 * plan.priceRupees) / (MONTHS_PER_YEAR * monthlyPlan.priceRupees)) / 100
  );
}

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({
  plans,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.plans.label')} className="mt-2 flex-row gap-2.5">
      {plans.map((plan) => {
        const isSelected = plan.productId === selectedPlan.productId;
        const savingShare = getSavingShare(plan, plans);
        return (
          <PressableCard
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan)}
            className={twJoin(
              'flex-1 flex-row items-center border-2 p-3',
              isSelected ? 'border-ink' : 'border-line',
            )}
          >
            <View className="flex-1">
              <Text variant="label">{t(`paywall.plans.${plan.period}.name`)}</Text>
              <Text variant="heading">{formatRupees(plan.priceRupees)}</Text>
              <Text variant="caption">
                {plan.period === 'yearly'
                  ? t('paywall.plans.perMonth', {
                      price: formatRupees(plan.priceRupees / MONTHS_PER_YEAR),
                    })
                  : t('paywall.plans.billedMonthly')}
              </Text>
            </View>
            <Checkbox isRound isChecked={isSelected} />
            {savingShare > 0 && (
              <View className="absolute -top-3.5 right-3">
                <Badge
                  tone="success"
                  label={t('paywall.plans.saving', { percent: formatPercent(savingShare) })}
                />
              </View>
            )}
          </PressableCard>
        );
      })}
    </View>
  );
}
