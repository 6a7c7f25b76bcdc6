import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { WorkingSteps } from '@/components/ui/Working';
import type { MoneyPlan } from '@/domain/money/types';

import { buildWorking } from './buildWorking';

export function PlanWorking({ plan }: { plan: MoneyPlan }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {buildWorking(plan).map(({ title, steps }) => (
        <Fragment key={title}>
          <Text variant="strong" role="heading" className="mt-1">
            {title}
          </Text>
          <WorkingSteps steps={steps} />
        </Fragment>
      ))}
      <Text variant="caption">{t('money.working.rounding')}</Text>
    </View>
  );
}
