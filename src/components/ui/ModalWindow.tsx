import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from './ThemeScope';

export interface ModalWindowProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
}

/** A dimmed window that closes on a backdrop tap or Android's back button. */
export function ModalWindow({ isOpen, onClose, children }: ModalWindowProps): ReactElement {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate native root, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            className="absolute inset-0 bg-backdrop"
          />
          {children}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
