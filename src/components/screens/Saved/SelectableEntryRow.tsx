import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { PressableCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import type { ScanEntry } from '@/domain/saved/types';

import { EntryContent } from './EntryContent';

interface SelectableEntryRowProps {
  entry: ScanEntry;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function SelectableEntryRow({
  entry,
  isSelected,
  isDisabled,
  onToggle,
}: SelectableEntryRowProps): ReactElement {
  return (
    <PressableCard
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      className={twJoin(
        'gap-3 p-3.5',
        isSelected && 'border-ink',
        isDisabled ? 'opacity-50' : 'opacity-100',
      )}
    >
      <EntryContent entry={entry} />
      <View className="absolute right-6 top-[34px]">
        <Checkbox isChecked={isSelected} />
      </View>
    </PressableCard>
  );
}
