import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { deleteWithUndo, openStoredScan } from '@/components/scan/savedActions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { isAtSavedLimit, MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import { loadScanIndex, useScanIndexStore } from '@/stores/useScanIndexStore';

function UnreadableEntryCard({ scanId }: { scanId: string }): ReactElement {
  const { t } = useTranslation();
  const button = { isCompact: true, variant: 'secondary', className: 'flex-1' } as const;
  return (
    <Card className="gap-2.5 p-2.5">
      <Notice
        tone="warning"
        title={t('saved.unreadable.title')}
        message={t('saved.unreadable.message')}
      />
      <View className="flex-row gap-2.5">
        <Button
          {...button}
          label={t('saved.unreadable.open')}
          onPress={() => openStoredScan(scanId)}
        />
        <Button {...button} label={t('saved.delete')} onPress={() => void deleteWithUndo(scanId)} />
      </View>
    </Card>
  );
}

/** A failed load, the saved limit and each unreadable entry. */
export function StorageNotices(): ReactElement {
  const { t } = useTranslation();
  const { entries, unreadableScanIds, hasLoadFailed } = useScanIndexStore();
  return (
    <>
      {hasLoadFailed && (
        <Notice
          tone="danger"
          message={t('saved.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void loadScanIndex() }}
        />
      )}
      {isAtSavedLimit(entries) && (
        <Notice tone="warning" message={t('saved.limit.reached', { limit: MAX_SAVED_LOCATIONS })} />
      )}
      {unreadableScanIds.map((scanId) => (
        <UnreadableEntryCard key={scanId} scanId={scanId} />
      ))}
    </>
  );
}
