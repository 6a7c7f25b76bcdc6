import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { LoanMatch } from '@/domain/loans/matchLoans';
import type { LoanTablesResult } from '@/hooks/useLoanTables';
import { getMoneyStore } from '@/stores/moneyStore';
import { formatDate, formatRupees } from '@/utils/format';

import { LoanCard } from './LoanCard';
import { StatePicker } from './StatePicker';

function RefreshNotice({ tables, refreshStatus, refresh }: LoanTablesResult): ReactElement | null {
  const { t } = useTranslation();
  if (refreshStatus === 'fresh') return null;
  if (refreshStatus === 'loading') return tables ? null : <Skeleton cardCount={2} />;
  const retry = { label: t('common.retry'), onPress: () => refresh() };
  return (
    <Notice
      icon={CloudOff}
      title={tables ? undefined : t('loans.unavailable.title')}
      message={
        tables
          ? t('loans.stored', { date: formatDate(tables.asOf) })
          : t(`loans.unavailable.${refreshStatus}`)
      }
      action={refreshStatus === 'failed' ? retry : undefined}
    />
  );
}

interface LoanSchemesProps extends LoanTablesResult {
  scanId: string;
  setupMax: number;
  stateCode: string;
  /** Null before the first table is downloaded. */
  matches: LoanMatch[] | null;
}

/** Memoised, because no keystroke in the form changes it. */
export const LoanSchemes = memo(function LoanSchemes({
  scanId,
  setupMax,
  stateCode,
  matches,
  ...loanTables
}: LoanSchemesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('loans.heading')} />
      <RefreshNotice {...loanTables} />
      {matches && (
        <>
          <Text variant="caption" className="px-0.5">
            {t('loans.intro', { amount: formatRupees(setupMax) })} {t('loans.confirm')}
          </Text>
          <StatePicker
            stateCode={stateCode}
            hasStateSchemes={matches.some(({ scheme }) => scheme.stateCode !== null)}
            onChange={(code) => getMoneyStore(scanId).setState({ stateCode: code })}
          />
          {matches.map((match) => (
            <LoanCard key={match.scheme.id} match={match} />
          ))}
          {matches.length === 0 && (
            <Notice title={t('loans.noMatch.title')} message={t('loans.noMatch.message')} />
          )}
        </>
      )}
    </>
  );
});
