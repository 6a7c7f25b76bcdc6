import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { Text } from './Text';

const MARGIN = 16;

interface DialogProps extends ModalWindowProps {
  title: string;
}

/** A centred card for a confirmation or a short form. It stays above the keyboard. */
export function Dialog({ title, isOpen, onClose, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow isOpen={isOpen} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'center' }}
      >
        <View
          className="mx-4 shrink rounded-3xl border border-line bg-card"
          style={{ marginTop: insets.top + MARGIN, marginBottom: insets.bottom + MARGIN }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-6">
            <Text variant="heading" role="heading" className="font-bold">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}
