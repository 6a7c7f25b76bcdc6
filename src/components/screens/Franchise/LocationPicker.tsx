import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ScanThumbnail } from '@/components/scan/ScanThumbnail';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getEntryLabel } from '@/domain/saved/entries';
import { formatDate } from '@/utils/format';

import type { FranchiseScan } from './useFranchiseScan';

/** Names the place that brands are ranked for, and offers the saved and recent scans. */
export function LocationPicker({
  scanId,
  query,
  entries,
  selectScan,
}: FranchiseScan): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const entry = entries.find(({ summary }) => summary.scanId === scanId);
  const name = entry?.savedLocation?.label ?? entry?.summary.address ?? query.data?.address ?? '';

  function closeAfter(action: () => void): void {
    action();
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('franchise.location.change', { name })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1.5 self-start active:opacity-70"
      >
        <Icon icon={MapPin} size={16} />
        <Text variant="strong" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <View className="ml-1 flex-row items-center gap-1 rounded-full bg-soft py-1.5 pl-3 pr-2">
          <Text variant="label" className="font-medium text-ink">
            {t('franchise.location.action')}
          </Text>
          <Icon icon={ChevronDown} size={14} />
        </View>
      </Pressable>
      <Sheet title={t('franchise.location.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {entries.map((option) => {
            const { summary } = option;
            return (
              <ListRow
                key={summary.scanId}
                leading={<ScanThumbnail heatGrid={summary.heatGrid} size={44} />}
                title={getEntryLabel(option)}
                subtitle={t('franchise.location.detail', {
                  address: summary.address,
                  date: formatDate(summary.scannedAt),
                })}
                trailing={summary.scanId === scanId ? <Icon icon={Check} /> : undefined}
                onPress={() => closeAfter(() => selectScan(summary.scanId))}
              />
            );
          })}
        </View>
        <Button
          variant="secondary"
          icon={Radar}
          label={t('franchise.location.scanAnother')}
          onPress={() => closeAfter(() => router.navigate('/'))}
        />
      </Sheet>
    </>
  );
}
