import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import type { Projection } from '@/domain/money/types';

const COMPONENTS = { strong: <Text variant="strong" className="font-bold" /> };

function Requirement({ count }: { count: number | null }): ReactElement {
  if (count === null) return <Trans i18nKey="money.customers.noMargin" components={COMPONENTS} />;
  if (count === 0) return <Trans i18nKey="money.customers.noFixedCosts" components={COMPONENTS} />;
  return <Trans i18nKey="money.customers.needed" count={count} components={COMPONENTS} />;
}

export function CustomersNeeded({ projection }: { projection: Projection }): ReactElement {
  const { t } = useTranslation();
  const min = Math.round(projection.low.payingCustomers);
  const max = Math.round(projection.high.payingCustomers);
  return (
    <Text>
      <Requirement count={projection.requiredCustomers} />{' '}
      {min === max
        ? t('money.customers.estimateSingle', { max })
        : t('money.customers.estimate', { min, max })}
    </Text>
  );
}
