import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { twJoin } from 'tailwind-merge';

import { deleteWithUndo, openStoredScan } from '@/components/scan/savedActions';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getEntryLabel } from '@/domain/saved/entries';
import type { ScanEntry } from '@/domain/saved/types';
import { useColors } from '@/hooks/useTheme';

import { EntryContent } from './EntryContent';

interface SwipeActionProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function SwipeAction({ icon, label, isDestructive, onPress }: SwipeActionProps): ReactElement {
  return (
    <Pressable
      focusable={false}
      onPress={onPress}
      className={twJoin(
        'w-[76px] items-center justify-center gap-1.5 rounded-2xl active:opacity-70',
        isDestructive ? 'bg-danger' : 'bg-ink',
      )}
    >
      <Icon icon={icon} size={20} color="onInk" />
      <Text variant="label" className="text-onInk">
        {label}
      </Text>
    </Pressable>
  );
}

interface EntryRowProps {
  entry: ScanEntry;
  onEdit: (entry: ScanEntry) => void;
}

/** Opens on a tap. Its swipe actions are shortcuts to the dialog behind the corner button. */
export const EntryRow = memo(function EntryRow({ entry, onEdit }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const { scanId } = entry.summary;
  const isSaved = entry.savedLocation !== null;
  const editIcon = isSaved ? Pencil : Bookmark;

  const editEntry = (): void => {
    swipeable.current?.close();
    onEdit(entry);
  };

  const renderActions = (): ReactElement => (
    <View aria-hidden className="flex-row gap-2 pl-2">
      <SwipeAction
        icon={editIcon}
        label={t(isSaved ? 'saved.edit' : 'saved.save')}
        onPress={editEntry}
      />
      <SwipeAction
        isDestructive
        icon={Trash}
        label={t('saved.delete')}
        onPress={() => void deleteWithUndo(scanId)}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // Hides the actions behind the card's corners, and behind a pressed card.
      childrenContainerStyle={{ backgroundColor: colors.page }}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <PressableCard
        className="gap-3 p-3.5"
        // A mouse drag ends in a click on the card, which is not a tap.
        onPress={() => !isSwiping.current && openStoredScan(scanId)}
      >
        <EntryContent entry={entry} />
      </PressableCard>
      <View className="absolute right-3.5 top-6">
        <IconButton
          icon={editIcon}
          label={t(isSaved ? 'saved.editPlace' : 'saved.savePlace', {
            label: getEntryLabel(entry),
          })}
          onPress={editEntry}
        />
      </View>
    </Swipeable>
  );
});
