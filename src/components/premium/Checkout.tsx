import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Purchase } from '@/hooks/usePurchase';
import { useServices } from '@/hooks/useServices';
import type { Plan } from '@/services/billing';
import { formatRupees } from '@/utils/format';

import { PlanPicker } from './PlanPicker';

const FAILURE_TONES = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  refused: 'danger',
  unreachable: 'danger',
} as const;

/** The plans, the buy button and the outcome of the last request. */
export function Checkout({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    gcTime: 0,
  });
  const [period, setPeriod] = useState<Plan['period']>('yearly');
  const { submit, pendingKind, failure } = purchase;
  const plans = plansQuery.data ?? [];
  const plan = plans.find((candidate) => candidate.period === period) ?? plans.at(0);

  if (!plan && plansQuery.isFetching) return <Skeleton cardCount={2} />;
  if (!plan) {
    return (
      <Notice
        tone="danger"
        message={t(`paywall.failures.${failure ?? 'unreachable'}`)}
        action={{ label: t('common.retry'), onPress: () => void plansQuery.refetch() }}
      />
    );
  }
  return (
    <>
      {failure && (
        <Notice tone={FAILURE_TONES[failure]} message={t(`paywall.failures.${failure}`)} />
      )}
      <PlanPicker
        plans={plans}
        selectedPlan={plan}
        isDisabled={pendingKind !== null}
        onSelect={(selectedPlan) => setPeriod(selectedPlan.period)}
      />
      <Button
        label={t(pendingKind === 'purchase' ? 'paywall.waitingForStore' : 'paywall.subscribe')}
        isBusy={pendingKind === 'purchase'}
        isDisabled={pendingKind !== null}
        onPress={() => submit({ kind: 'purchase', productId: plan.productId })}
      />
      <Text variant="caption" className="text-center">
        {t(`paywall.plans.${plan.period}.renewal`, { price: formatRupees(plan.priceRupees) })}
      </Text>
    </>
  );
}
