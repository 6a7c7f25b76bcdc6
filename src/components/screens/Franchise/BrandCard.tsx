import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaIconTile } from '@/components/ideas/IdeaIconTile';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import type { BrandEstimate, RankedBrand } from '@/domain/franchise/rankBrands';
import { SWEEP_RADIUS_M } from '@/domain/franchise/territory';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatMoneyRange } from '@/utils/format';
import { getBrandPath } from '@/utils/navigation';

import { formatPayback } from './formatPayback';
import { VERDICT_STYLES } from './verdictStyles';

function Figures({ estimate }: { estimate: BrandEstimate }): ReactElement {
  const { t } = useTranslation();
  const { paybackMonth } = estimate.projection.middle;
  return (
    <View className="flex-row gap-3">
      <View className="flex-[2]">
        <Text variant="subheading" className={paybackMonth === null ? 'text-danger' : undefined}>
          {formatPayback(paybackMonth)}
        </Text>
        <Text variant="caption">{t('franchise.payback.label')}</Text>
      </View>
      <View className="flex-[3]">
        <Text variant="subheading">
          {formatMoneyRange(estimate.investment.min, estimate.investment.max)}
        </Text>
        <Text variant="caption">{t('franchise.investment')}</Text>
      </View>
    </View>
  );
}

interface BrandCardProps {
  scanId: string;
  rankedBrand: RankedBrand;
  hasMapData: boolean;
}

export const BrandCard = memo(function BrandCard({
  scanId,
  rankedBrand,
  hasMapData,
}: BrandCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { rank, brand, idea, territory, estimate, hasDemand } = rankedBrand;
  const hasScore = estimate !== null && hasDemand;
  const trade = idea ? t(`ideaNames.${idea.id}`) : t('common.tabs.franchise');
  const nearest = territory.outlets.at(0);

  function describeOutlets(): string {
    if (nearest)
      return t('franchise.nearestOutlet', { distance: formatDistance(nearest.distanceM) });
    return hasMapData
      ? t('franchise.noOutlet', { distance: formatDistance(SWEEP_RADIUS_M) })
      : t('franchise.notChecked');
  }

  return (
    <PressableCard className="gap-3" onPress={() => router.push(getBrandPath(scanId, brand.id))}>
      <View className="flex-row items-center gap-3">
        {idea ? <IdeaIconTile ideaId={idea.id} /> : <IconTile icon={Store} />}
        <View className="flex-1">
          <Text variant="caption">
            {hasScore ? t('franchise.rankAndTrade', { rank, trade }) : trade}
          </Text>
          <Text variant="subheading">{brand.name}</Text>
        </View>
        {hasScore && <ScoreRing score={estimate.score} />}
      </View>
      {estimate && <Figures estimate={estimate} />}
      {!brand.individualsAllowed && (
        <View className="flex-row">
          <Badge
            tone="warning"
            label={t(brand.isDoubtful ? 'franchise.closed.doubtfulFlag' : 'franchise.closed.flag')}
          />
        </View>
      )}
      <Divider />
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {describeOutlets()}
        </Text>
        <Badge
          tone={VERDICT_STYLES[territory.verdict].tone}
          label={t(`franchise.verdicts.${territory.verdict}`)}
        />
      </View>
    </PressableCard>
  );
});
