import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { PendingRanking } from '@/hooks/useRankedBrands';

/** What stands in for a ranking that is loading, needs a connection or has failed. */
export function PendingState({ ranking }: { ranking: PendingRanking }): ReactElement {
  const { t } = useTranslation();
  if (ranking.status === 'failed') {
    const { failure, retry } = ranking;
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('franchise.failure.title')}
        message={t(`franchise.failure.${failure.kind}`)}
        action={failure.isRetryable ? { label: t('common.retry'), onPress: retry } : undefined}
      />
    );
  }
  if (ranking.status === 'loading') return <Skeleton cardCount={5} />;
  return (
    <EmptyState
      icon={WifiOff}
      title={t('franchise.offline.title')}
      message={t('franchise.offline.message')}
    />
  );
}
