import sortBy from 'lodash/sortBy';
import type { LucideIcon } from 'lucide-react-native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileText from 'lucide-react-native/icons/file-text';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/stores/premiumGate';

const FEATURE_STYLES: Record<PremiumFeature, { icon: LucideIcon; color: ColorName }> = {
  ideas: { icon: Lightbulb, color: 'ochre' },
  spots: { icon: MapPinned, color: 'pink' },
  franchise: { icon: Store, color: 'green' },
  floorPlan: { icon: LayoutGrid, color: 'violet' },
  pdf: { icon: FileText, color: 'blue' },
  compare: { icon: Columns3, color: 'teal' },
};

/** What Premium adds, led by `firstFeature`, which the user asked for. */
export function BenefitList({ firstFeature }: { firstFeature?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3.5">
      {sortBy(PREMIUM_FEATURES, (feature) => feature !== firstFeature).map((feature) => (
        <View key={feature} accessible className="flex-row items-center gap-3">
          <IconTile {...FEATURE_STYLES[feature]} />
          <View className="flex-1">
            <Text variant="cardTitle">{t(`paywall.features.${feature}.title`)}</Text>
            <Text variant="caption">{t(`paywall.features.${feature}.detail`)}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
