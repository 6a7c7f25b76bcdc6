import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IdeaScreenProps } from '@/components/ideas/IdeaLoader';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { CATALOGUE } from '@/domain/ideas/catalogue';
import { useIsPremium } from '@/hooks/useIsPremium';
import { requirePremium } from '@/stores/premiumGate';
import { formatMoneyRange } from '@/utils/format';
import { getIdeaPath } from '@/utils/navigation';

export function PreparationCard({ scan, idea }: IdeaScreenProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const baseSetup = CATALOGUE[idea.id].setup;
  const openFloorPlan = (): void => router.push(getIdeaPath(scan.id, idea.id, 'floor-plan'));
  return (
    <Card className="pb-1.5">
      <View accessible className="gap-0.5 pb-3.5">
        <Text variant="label">{t('ideaDetail.setup.label')}</Text>
        <Text variant="heading">{formatMoneyRange(idea.setupMin, idea.setupMax)}</Text>
        <Text variant="caption">
          {t('ideaDetail.setup.note', {
            base: formatMoneyRange(baseSetup.min, baseSetup.max),
            costIndex: scan.costIndex.toFixed(2),
          })}
        </Text>
      </View>
      <Divider />
      <ListRow
        leading={<IconTile icon={ListChecks} />}
        title={t('ideaDetail.checklist.title')}
        subtitle={t('ideaDetail.checklist.subtitle')}
        onPress={() => router.push(getIdeaPath(scan.id, idea.id, 'checklist'))}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={LayoutDashboard} />}
        title={t('ideaDetail.floorPlan.title')}
        subtitle={t('ideaDetail.floorPlan.subtitle')}
        trailing={isPremium ? undefined : <Badge label={t('common.premium')} />}
        onPress={() => requirePremium('floorPlan', openFloorPlan)}
      />
    </Card>
  );
}
