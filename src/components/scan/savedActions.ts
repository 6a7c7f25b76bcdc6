import { router } from 'expo-router';

import { MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import { t } from '@/services/i18n';
import { deleteScan, SavedLimitError } from '@/stores/savedLocations';
import { describeWriteFailure } from '@/stores/useScanIndexStore';
import { markScanAsFromStorage } from '@/stores/useScanStore';
import { showToast } from '@/stores/useToastStore';
import { getReportPath } from '@/utils/navigation';

export function openStoredScan(scanId: string): void {
  markScanAsFromStorage(scanId);
  router.navigate(getReportPath(scanId));
}

export function describeSaveFailure(error: unknown): string {
  return error instanceof SavedLimitError
    ? t('saved.limit.reached', { limit: MAX_SAVED_LOCATIONS })
    : describeWriteFailure(error);
}

async function undoDeletion(restoreScan: () => Promise<void>): Promise<void> {
  try {
    await restoreScan();
    showToast({ tone: 'success', message: t('saved.restored') });
  } catch (error) {
    // The rows now exist only in `restoreScan`, so the toast keeps it.
    const action = { label: t('common.retry'), onPress: () => void undoDeletion(restoreScan) };
    showToast({ tone: 'error', message: describeSaveFailure(error), action });
  }
}

export async function deleteWithUndo(scanId: string): Promise<void> {
  try {
    const restoreScan = await deleteScan(scanId);
    if (!restoreScan) return;
    const action = { label: t('saved.undo'), onPress: () => void undoDeletion(restoreScan) };
    showToast({ tone: 'info', message: t('saved.deleted'), action });
  } catch {
    showToast({ tone: 'error', message: t('saved.deleteFailed') });
  }
}
