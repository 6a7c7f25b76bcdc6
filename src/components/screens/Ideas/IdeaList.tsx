import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hasRealDemand } from '@/domain/ideas/rankIdeas';
import type { Idea } from '@/domain/ideas/types';
import { hasFewBusinesses } from '@/domain/scan/mappingLevel';
import { SECTOR_BY_CATEGORY } from '@/domain/scan/sectors';
import type { ScanResult } from '@/domain/scan/types';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useScanStore } from '@/stores/useScanStore';

import { BudgetChips } from './BudgetChips';
import { IdeaCard } from './IdeaCard';
import { LockedIdeasCard } from './LockedIdeasCard';

const CARDS_PER_SCREEN = 4;

function ListHeader({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const sector = useScanStore((state) => state.sector);
  return (
    <View className="gap-2">
      <PageTitle text={t('ideas.title')} accent={t('ideas.titleAccent')} />
      <BudgetChips />
      <SampleDataNotice scan={scan} />
      {hasFewBusinesses(scan) && <Notice tone="warning" message={t('common.fewBusinesses')} />}
      {sector && (
        <Notice
          message={t('ideas.category.active', { category: t(`sectors.${sector}`) })}
          action={{
            label: t('ideas.category.clear'),
            onPress: () => useScanStore.setState({ sector: null }),
          }}
        />
      )}
    </View>
  );
}

function NoResults({ cause }: { cause: 'noMatch' | 'noDemandInBudget' }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={cause === 'noMatch' ? SearchX : UserRoundX}
      title={t(`ideas.${cause}.title`)}
      message={t(`ideas.${cause}.message`)}
      action={{
        label: t('ideas.noMatch.action'),
        onPress: () => useScanStore.setState({ sector: null, budgetBand: null }),
      }}
    />
  );
}

interface IdeaListProps {
  scan: ScanResult;
  /** The ideas in the chosen budget band. */
  ideas: Idea[];
}

export function IdeaList({ scan, ideas }: IdeaListProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const sector = useScanStore((state) => state.sector);
  const lacksDemand = ideas.length > 0 && !hasRealDemand(ideas);
  const matchingIdeas = lacksDemand
    ? []
    : ideas.filter(({ category }) => sector === null || SECTOR_BY_CATEGORY[category] === sector);
  const unlockedIdeas = matchingIdeas.filter(({ premium }) => isPremium || !premium);
  const lockedCount = matchingIdeas.length - unlockedIdeas.length;

  return (
    <FlatList
      data={unlockedIdeas}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <IdeaCard scanId={scan.id} idea={item} />}
      initialNumToRender={CARDS_PER_SCREEN}
      maxToRenderPerBatch={CARDS_PER_SCREEN}
      contentContainerStyle={useScreenContentStyle()}
      ListHeaderComponent={<ListHeader scan={scan} />}
      ListEmptyComponent={
        lockedCount > 0 ? (
          <Text>{t('ideas.locked.noneFree')}</Text>
        ) : (
          <NoResults cause={lacksDemand ? 'noDemandInBudget' : 'noMatch'} />
        )
      }
      ListFooterComponent={lockedCount > 0 ? <LockedIdeasCard count={lockedCount} /> : undefined}
    />
  );
}
