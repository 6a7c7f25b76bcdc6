import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IdeaIconTile } from '@/components/ideas/IdeaIconTile';
import { ScanThumbnail } from '@/components/scan/ScanThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Text } from '@/components/ui/Text';
import { getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry, ScanSummary } from '@/domain/saved/types';
import { splitAddress } from '@/domain/scan/address';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { formatDate } from '@/utils/format';

function BestIdea({ bestIdea }: Pick<ScanSummary, 'bestIdea'>): ReactElement {
  const { t } = useTranslation();
  if (!bestIdea) return <Text variant="caption">{t('saved.noDemand')}</Text>;
  return (
    <View className="flex-row items-center gap-3">
      <IdeaIconTile ideaId={bestIdea.id} />
      <View className="flex-1">
        <Text variant="caption">{t('saved.bestIdea')}</Text>
        <Text variant="strong">{t(`ideaNames.${bestIdea.id}`)}</Text>
      </View>
      <ScoreRing score={bestIdea.score} size={42} />
    </View>
  );
}

/** The inside of an entry's card. It leaves the top right corner free for a control. */
export function EntryContent({ entry }: { entry: ScanEntry }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { summary, savedLocation } = entry;
  const label = getEntryLabel(entry);
  const { area, region } = splitAddress(summary.address);
  return (
    <>
      <View className="flex-row items-center gap-3 pr-11">
        <ScanThumbnail heatGrid={summary.heatGrid} size={64} />
        <View className="flex-1 items-start">
          <Text variant="subheading" numberOfLines={2}>
            {label}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {label === area ? region : summary.address}
          </Text>
          <Text variant="caption">
            {t('saved.radiusAndDate', {
              radius: formatDistance(summary.radiusM),
              date: formatDate(summary.scannedAt),
            })}
          </Text>
          {summary.isSample && <Badge tone="warning" label={t('map.sampleData.title')} />}
        </View>
      </View>
      {savedLocation?.note ? <Text numberOfLines={2}>{savedLocation.note}</Text> : null}
      <Divider />
      <BestIdea bestIdea={summary.bestIdea} />
    </>
  );
}
