import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { Text } from './Text';

const MIN_BACKDROP_HEIGHT = 48;

interface SheetProps extends ModalWindowProps {
  title: string;
}

/** A modal bottom sheet as tall as its content. Forms belong in `Dialog`. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ModalWindow isOpen={isOpen} onClose={onClose}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + MIN_BACKDROP_HEIGHT}
        backgroundStyle={{ backgroundColor: colors.card, borderRadius: 32 }}
        handleIndicatorStyle={{ backgroundColor: colors.handle, width: 56, height: 5 }}
      >
        <BottomSheetScrollView>
          <View className="gap-3 px-6" style={{ paddingBottom: insets.bottom + 28 }}>
            <View className="flex-row items-center gap-3">
              <Text variant="subheading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </ModalWindow>
  );
}
