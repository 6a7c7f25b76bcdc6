import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaLoader, type IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePersistedState } from '@/hooks/usePersistedState';
import { getMoneyStore } from '@/stores/moneyStore';
import { describeIdeaInArea } from '@/utils/describeIdea';

import { PlanEditor } from './PlanEditor';

function MoneyPlan({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const stored = usePersistedState(getMoneyStore(scan.id));
  return (
    <Screen>
      <Header title={t('money.title')} subtitle={describeIdeaInArea(idea, scan)} />
      {stored ? (
        <PlanEditor scan={scan} idea={idea} stored={stored} />
      ) : (
        <View className="px-4">
          <Skeleton />
        </View>
      )}
    </Screen>
  );
}

export function MoneyPlanScreen(): ReactElement {
  return <IdeaLoader>{(props) => <MoneyPlan {...props} />}</IdeaLoader>;
}
