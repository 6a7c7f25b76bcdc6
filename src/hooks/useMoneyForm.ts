import { useMemo } from 'react';

import type { Idea } from '@/domain/ideas/types';
import { getDefaultInputs } from '@/domain/money/defaults';
import { type FormResult, type MoneyTexts, parseMoneyForm } from '@/domain/money/fields';
import { getSiteEstimates, projectMoney } from '@/domain/money/projection';
import type { MoneyInputs, MoneyPlan } from '@/domain/money/types';
import type { ScanResult } from '@/domain/scan/types';
import type { MoneyState } from '@/stores/moneyStore';
import { formatDecimal } from '@/utils/numbers';

export interface MoneyForm {
  texts: MoneyTexts;
  edits: Partial<MoneyTexts>;
  errors: FormResult['errors'];
  /** Null while any field is invalid. */
  plan: MoneyPlan | null;
}

function formatInputs(inputs: MoneyInputs): MoneyTexts {
  return {
    rent: formatDecimal(inputs.rent),
    avgTicket: formatDecimal(inputs.avgTicket),
    staff: formatDecimal(inputs.staff),
    salary: formatDecimal(inputs.salary),
    daysOpen: formatDecimal(inputs.daysOpen),
    margin: formatDecimal(inputs.margin * 100),
  };
}

/** Lays the user's stored edits over the idea's defaults, and projects the result. */
export function useMoneyForm(scan: ScanResult, idea: Idea, stored: MoneyState): MoneyForm {
  const edits = stored.editsByIdea[idea.id];
  return useMemo(() => {
    const texts = { ...formatInputs(getDefaultInputs(idea, scan)), ...edits };
    const { inputs, errors } = parseMoneyForm(texts);
    const site = getSiteEstimates(idea);
    return {
      texts,
      edits: edits ?? {},
      errors,
      plan: inputs && { site, inputs, projection: projectMoney(site, inputs) },
    };
  }, [scan, idea, edits]);
}
