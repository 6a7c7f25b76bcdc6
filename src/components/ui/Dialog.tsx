import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { Text } from './Text';

interface DialogProps extends ModalWindowProps {
  title: string;
}

/** A centred card for a confirmation or a short form. It stays above the keyboard. */
export function Dialog({ title, isOpen, onClose, children }: DialogProps): ReactElement {
  return (
    <ModalWindow isOpen={isOpen} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'center' }}
      >
        <View className="mx-4 my-12 shrink rounded-3xl border border-line bg-card">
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
