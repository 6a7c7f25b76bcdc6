import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { ScanResult } from '@/domain/scan/types';
import { formatPercent } from '@/utils/numbers';

const MAX_COLUMN_HEIGHT = 84;
const MIN_COLUMN_HEIGHT = 2;

export function AgeChart({ ageBands }: Pick<ScanResult['demographics'], 'ageBands'>): ReactElement {
  const { t } = useTranslation();
  const maxShare = Math.max(...ageBands.map(({ share }) => share));
  return (
    <View className="flex-row items-end gap-1.5">
      {ageBands.map(({ band, share }) => (
        <View
          key={band}
          accessible
          aria-label={t('report.people.ageBand', { band, share: formatPercent(share) })}
          className="flex-1 gap-1"
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="text-center font-bold text-ink"
          >
            {formatPercent(share)}
          </Text>
          <View
            className={share === maxShare ? 'rounded-md bg-ink' : 'rounded-md bg-ink opacity-60'}
            style={{
              height: Math.max(MIN_COLUMN_HEIGHT, (share / maxShare) * MAX_COLUMN_HEIGHT || 0),
            }}
          />
          <Text
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="text-center"
          >
            {band.replace('-', '–')}
          </Text>
        </View>
      ))}
    </View>
  );
}
