import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Icon } from './Icon';

interface CheckboxProps {
  isChecked: boolean;
  /** Draws a round mark, for one choice of several. */
  isRound?: boolean;
}

/** The mark only; the row that holds it carries the role and handles the press. */
export function Checkbox({ isChecked, isRound }: CheckboxProps): ReactElement {
  return (
    <View
      className={twJoin(
        'h-6 w-6 items-center justify-center border-2',
        isRound ? 'rounded-full' : 'rounded-md',
        isChecked ? 'border-ink bg-ink' : 'border-stone bg-transparent',
      )}
    >
      {isChecked && <Icon icon={Check} size={15} strokeWidth={3} color="onInk" />}
    </View>
  );
}
