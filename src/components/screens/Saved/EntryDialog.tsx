import type { ReactElement } from 'react';

import { LocationDialog } from '@/components/scan/LocationDialog';
import { deleteWithUndo } from '@/components/scan/savedActions';
import { getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import { saveLocation } from '@/stores/savedLocations';

/** Saves, renames or deletes an entry of the list. */
export function EntryDialog({
  entry,
  onClose,
}: {
  entry: ScanEntry;
  onClose: () => void;
}): ReactElement {
  const { summary, savedLocation } = entry;
  return (
    <LocationDialog
      initialDetails={{ label: getEntryLabel(entry), note: savedLocation?.note ?? '' }}
      isSaved={savedLocation !== null}
      onSave={(details) => saveLocation(summary.scanId, details)}
      onDelete={() => {
        onClose();
        void deleteWithUndo(summary.scanId);
      }}
      onClose={onClose}
    />
  );
}
