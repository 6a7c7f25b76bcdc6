import { router } from 'expo-router';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScanLoader } from '@/components/scan/ScanLoader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { splitAddress } from '@/domain/scan/address';
import type { ScanResult } from '@/domain/scan/types';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useHasRealDemand, useRankedIdeas } from '@/hooks/useRankedIdeas';

import { IdeaList } from './IdeaList';
import { SectorFilter } from './SectorFilter';

function Ideas({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const ideas = useRankedIdeas(scan);
  const hasDemand = useHasRealDemand(scan, ideas);
  return (
    <Screen>
      <Header
        title={t('ideas.header')}
        subtitle={t('ideas.subtitle', {
          area: splitAddress(scan.address).area,
          radius: formatDistance(scan.radiusM),
        })}
        trailing={hasDemand && <SectorFilter ideas={ideas} />}
      />
      {hasDemand ? (
        <IdeaList scan={scan} ideas={ideas} />
      ) : (
        <EmptyState
          icon={Trees}
          title={t('ideas.noDemand.title')}
          message={t('ideas.noDemand.message')}
          action={{ label: t('ideas.noDemand.action'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}

export function IdeasScreen(): ReactElement {
  return <ScanLoader>{(scan) => <Ideas scan={scan} />}</ScanLoader>;
}
