import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { BUDGET_BANDS } from '@/domain/ideas/budget';
import { useScanStore } from '@/stores/useScanStore';

export function BudgetChips(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow
      label={t('ideas.budget.label')}
      options={[null, ...BUDGET_BANDS].map((value) => ({
        value,
        label: t(`ideas.budget.${value ?? 'any'}`),
      }))}
      value={useScanStore((state) => state.budgetBand)}
      onChange={(budgetBand) => useScanStore.setState({ budgetBand })}
    />
  );
}
