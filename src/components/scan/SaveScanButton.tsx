import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { findEntry, isAtSavedLimit, MAX_SAVED_LOCATIONS } from '@/domain/saved/entries';
import { splitAddress } from '@/domain/scan/address';
import type { ScanResult } from '@/domain/scan/types';
import { saveLocation } from '@/stores/savedLocations';
import { useScanIndexStore } from '@/stores/useScanIndexStore';

import { LocationDialog } from './LocationDialog';

function SavedLimitDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const openSaved = (): void => {
    onClose();
    router.dismissTo('/saved');
  };
  return (
    <Dialog isOpen title={t('saved.limit.title')} onClose={onClose}>
      <Text>{t('saved.limit.reached', { limit: MAX_SAVED_LOCATIONS })}</Text>
      <Button label={t('saved.goToSaved')} onPress={openSaved} />
      <Button
        isCompact
        variant="text"
        className="-my-2"
        label={t('common.close')}
        onPress={onClose}
      />
    </Dialog>
  );
}

export function SaveScanButton({ scan }: { scan: ScanResult }): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'form' | 'limit' | null>(null);
  const savedLocation = useScanIndexStore(
    ({ entries }) => findEntry(entries, scan.id)?.savedLocation,
  );
  const isAtLimit = useScanIndexStore(({ entries }) => isAtSavedLimit(entries));
  const isSaved = Boolean(savedLocation);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <IconButton
        icon={isSaved ? BookmarkCheck : Bookmark}
        label={t(isSaved ? 'saved.form.editButton' : 'saved.form.saveButton')}
        isActive={isSaved}
        onPress={() => setOpenDialog(isAtLimit && !isSaved ? 'limit' : 'form')}
      />
      {openDialog === 'limit' && <SavedLimitDialog onClose={closeDialog} />}
      {openDialog === 'form' && (
        <LocationDialog
          initialDetails={{
            label: savedLocation?.label ?? splitAddress(scan.address).area,
            note: savedLocation?.note ?? '',
          }}
          isSaved={isSaved}
          onSave={(details) => saveLocation(scan.id, details, scan)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
