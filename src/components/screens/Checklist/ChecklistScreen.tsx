import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaLoader, type IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findSuppliers } from '@/domain/checklist/suppliers';
import { describeIdeaInArea } from '@/utils/describeIdea';

import { StepList } from './StepList';
import { SupplierList } from './SupplierList';

type ChecklistView = 'steps' | 'suppliers';

function Checklist({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<ChecklistView>('steps');
  const suppliers = useMemo(() => findSuppliers(scan, idea.category), [scan, idea]);
  return (
    <Screen>
      <Header title={t('checklist.title')} subtitle={describeIdeaInArea(idea, scan)} />
      <View className="px-4 pb-3">
        <SegmentedControl<ChecklistView>
          label={t('checklist.title')}
          options={[
            { value: 'steps', label: t('checklist.views.steps') },
            {
              value: 'suppliers',
              label: t('checklist.views.suppliers', { count: suppliers.length }),
            },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      <ScreenScrollView key={view}>
        {view === 'steps' ? (
          <StepList ideaId={idea.id} />
        ) : (
          <SupplierList scan={scan} suppliers={suppliers} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function ChecklistScreen(): ReactElement {
  return <IdeaLoader>{(props) => <Checklist {...props} />}</IdeaLoader>;
}
