import { router } from 'expo-router';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Lock from 'lucide-react-native/icons/lock';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaLoader, type IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { NoDemandNotice } from '@/components/ideas/NoDemandNotice';
import { Button } from '@/components/ui/Button';
import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { Header } from '@/components/ui/Header';
import { SampleDataNotice } from '@/components/ui/SampleDataNotice';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { BottomBar, Screen, ScreenScrollView } from '@/components/ui/Screen';
import { splitAddress } from '@/domain/scan/address';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useHasRealDemand } from '@/hooks/useRankedIdeas';
import { requirePremium } from '@/stores/premiumGate';
import { getIdeaPath } from '@/utils/navigation';

import { ClosureTile } from './ClosureTile';
import { CompetitorsCard } from './CompetitorsCard';
import { HoursCard } from './HoursCard';
import { PreparationCard } from './PreparationCard';
import { PriceTile } from './PriceTile';
import { ScoreCard } from './ScoreCard';
import { WalkInsCard } from './WalkInsCard';

function Actions({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const openSpots = (): void => router.push(getIdeaPath(scan.id, idea.id, 'spots'));
  return (
    <View className="flex-row gap-2.5">
      <Button
        variant="secondary"
        className="flex-1"
        icon={isPremium ? MapPinned : Lock}
        label={t('ideaDetail.bestSpots')}
        onPress={() => requirePremium('spots', openSpots)}
      />
      <Button
        className="flex-1"
        icon={IndianRupee}
        label={t('ideaDetail.planMoney')}
        onPress={() => router.push(getIdeaPath(scan.id, idea.id, 'money'))}
      />
    </View>
  );
}

function IdeaDetail({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasDemand = useHasRealDemand(scan, [idea]);
  const { area } = splitAddress(scan.address);
  const rankKey = idea.working.budgetBand ? 'ideaDetail.rankInBudget' : 'ideaDetail.rankIn';
  return (
    <Screen>
      <Header
        title={t(`ideaNames.${idea.id}`)}
        subtitle={hasDemand ? t(rankKey, { rank: idea.rank, area }) : area}
        trailing={hasDemand && <ScoreRing score={idea.score} size={44} />}
      />
      <ScreenScrollView bottomInset={0}>
        <SampleDataNotice scan={scan} />
        {!hasDemand && <NoDemandNotice />}
        <WalkInsCard scan={scan} idea={idea} />
        <HoursCard idea={idea} />
        <View className="flex-row gap-3">
          <PriceTile scan={scan} idea={idea} />
          <ClosureTile idea={idea} />
        </View>
        {hasDemand && <ScoreCard idea={idea} />}
        <CompetitorsCard scan={scan} idea={idea} />
        <PreparationCard scan={scan} idea={idea} />
        <EstimatesNote />
      </ScreenScrollView>
      <BottomBar>
        <Actions scan={scan} idea={idea} />
      </BottomBar>
    </Screen>
  );
}

export function IdeaDetailScreen(): ReactElement {
  return <IdeaLoader>{(props) => <IdeaDetail {...props} />}</IdeaLoader>;
}
