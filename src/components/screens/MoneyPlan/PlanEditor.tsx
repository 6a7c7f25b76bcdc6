import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { Notice } from '@/components/ui/Notice';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { ScreenScrollView } from '@/components/ui/Screen';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import { matchLoans } from '@/domain/loans/matchLoans';
import { getPlanConfidence, getPlanWarning } from '@/domain/money/confidence';
import { useLoanTables } from '@/hooks/useLoanTables';
import { useMoneyForm } from '@/hooks/useMoneyForm';
import type { MoneyState } from '@/stores/moneyStore';

import { CashChart } from './CashChart';
import { CashFlowTable } from './CashFlowTable';
import { ExportBar } from './ExportBar';
import { LoanSchemes } from './LoanSchemes';
import { NumbersForm } from './NumbersForm';
import { PinnedResult } from './PinnedResult';
import { ResultCards } from './ResultCards';

/** The scroll offset at which the profit figure starts to leave the screen. */
const PIN_RESULT_OFFSET = 56;

interface PlanEditorProps extends IdeaScreenProps {
  stored: MoneyState;
}

export function PlanEditor({ scan, idea, stored }: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isResultPinned, setIsResultPinned] = useState(false);
  const form = useMoneyForm(scan, idea, stored);
  const { plan } = form;
  // The table is most of the screen's views and lies below the form, so it renders a frame later.
  const tablePlan = useDeferredValue(plan);
  const trade = CATALOGUE[idea.id];
  const warning = getPlanWarning(idea);
  const confidence = getPlanConfidence(idea);

  const loanTables = useLoanTables();
  const schemes = loanTables.tables?.schemes;
  const stateCode = stored.stateCode ?? scan.stateCode;
  const loanMatches = useMemo(
    () =>
      schemes
        ? matchLoans(schemes, {
            setupMax: idea.setupMax,
            trade,
            stateCode,
            areaTier: scan.areaTier,
          })
        : null,
    [schemes, idea, trade, stateCode, scan],
  );

  return (
    <>
      <View className="flex-1">
        <ScreenScrollView
          bottomInset={0}
          onScroll={({ nativeEvent }) =>
            setIsResultPinned(nativeEvent.contentOffset.y > PIN_RESULT_OFFSET)
          }
        >
          {warning && (
            <Notice
              tone="warning"
              title={t(`money.warnings.${warning}.title`)}
              message={t(`money.warnings.${warning}.message`)}
            />
          )}
          <ResultCards idea={idea} confidence={confidence} plan={plan} />
          <SampleDataNotice scan={scan} />
          <CashChart monthly={plan?.projection.monthly} />
          <NumbersForm scanId={scan.id} ideaId={idea.id} form={form} />
          {plan && tablePlan && <CashFlowTable plan={tablePlan} />}
          <LoanSchemes
            scanId={scan.id}
            setupMax={idea.setupMax}
            stateCode={stateCode}
            matches={loanMatches}
            {...loanTables}
          />
          <EstimatesNote />
        </ScreenScrollView>
        {isResultPinned && <PinnedResult projection={plan?.projection} confidence={confidence} />}
      </View>
      <ExportBar content={plan && { scan, idea, plan, loanMatches, stateCode }} />
    </>
  );
}
