import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { BackInterceptor } from '@/components/ui/BackInterceptor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { ListSectionHeading } from '@/components/ui/SectionHeading';
import { MAX_COMPARED_LOCATIONS } from '@/domain/compare/comparison';
import { getRecentEntries, getSavedEntries, MAX_RECENT_SCANS } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { useScanIndexStore } from '@/stores/useScanIndexStore';

import { CompareBar } from './CompareBar';
import { EntryDialog } from './EntryDialog';
import { EntryRow } from './EntryRow';
import { SavedHeader } from './SavedHeader';
import { SelectableEntryRow } from './SelectableEntryRow';
import { StorageNotices } from './StorageNotices';
import { useSelection } from './useSelection';

const ROWS_PER_SCREEN = 4;

function NoSavedPlaces(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-[310px] grow self-center">
      <EmptyState
        icon={Bookmark}
        title={t('saved.empty.title')}
        message={t('saved.empty.message')}
        action={{ label: t('common.goToScan'), onPress: () => router.navigate('/') }}
      />
    </View>
  );
}

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { entries, unreadableScanIds, hasLoadFailed } = useScanIndexStore();
  const [editedEntry, setEditedEntry] = useState<ScanEntry | null>(null);
  const savedEntries = getSavedEntries(entries);
  const selection = useSelection(savedEntries);
  const { scanIds: selectedIds } = selection;
  const tabBarInset = useTabBarInset();
  const contentStyle = useScreenContentStyle(selectedIds ? 0 : tabBarInset);
  const isEmpty = savedEntries.length + unreadableScanIds.length === 0 && !hasLoadFailed;

  const renderEntry = (entry: ScanEntry, index: number): ReactElement => {
    if (!selectedIds) {
      return (
        <>
          {index === savedEntries.length && (
            <ListSectionHeading
              title={t('saved.recent.heading')}
              note={t('saved.recent.note', { limit: MAX_RECENT_SCANS })}
            />
          )}
          <EntryRow entry={entry} onEdit={setEditedEntry} />
        </>
      );
    }
    const isSelected = selectedIds.includes(entry.summary.scanId);
    return (
      <SelectableEntryRow
        entry={entry}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds.length >= MAX_COMPARED_LOCATIONS}
        onToggle={() => selection.toggle(entry.summary.scanId)}
      />
    );
  };

  return (
    <Screen>
      {selectedIds && <BackInterceptor onBack={selection.cancel} />}
      <SavedHeader savedCount={savedEntries.length} selection={selection} />
      <FlatList
        data={selectedIds ? savedEntries : [...savedEntries, ...getRecentEntries(entries)]}
        keyExtractor={({ summary }) => summary.scanId}
        renderItem={({ item, index }) => renderEntry(item, index)}
        initialNumToRender={ROWS_PER_SCREEN}
        maxToRenderPerBatch={ROWS_PER_SCREEN}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponentStyle={{ gap: 12, flexGrow: entries.length === 0 ? 1 : 0 }}
        ListHeaderComponent={isEmpty ? <NoSavedPlaces /> : <StorageNotices />}
      />
      {selectedIds && <CompareBar scanIds={selectedIds} onOpen={selection.cancel} />}
      {editedEntry && <EntryDialog entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
