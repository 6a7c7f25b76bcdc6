import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { openStoredScan } from '@/components/scan/savedActions';
import { ScanThumbnail } from '@/components/scan/ScanThumbnail';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import { useFormatDistance } from '@/hooks/useFormatDistance';

/** The locations' names, aligned with the cells of `CompareRow`. Each opens its report. */
export function ColumnHeaders({ entries }: { entries: ScanEntry[] }): ReactElement {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  return (
    <View className="bg-page">
      <View className="flex-row gap-1 px-[7px]">
        {entries.map((entry) => {
          const { scanId, heatGrid, radiusM } = entry.summary;
          const label = getEntryLabel(entry);
          return (
            <Pressable
              key={scanId}
              role="button"
              aria-label={t('saved.open', { label })}
              onPress={() => openStoredScan(scanId)}
              className="flex-1 items-start p-2 active:opacity-70"
            >
              <ScanThumbnail heatGrid={heatGrid} size={56} />
              <Text
                variant="strong"
                className="mt-1.5 font-bold leading-[18px]"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {t('compare.within', { distance: formatDistance(radiusM) })}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
