import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2.5 rounded-full border border-line bg-card pl-4 pr-1">
      <Icon icon={Search} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 px-0 font-regular text-[16px] text-ink outline-none"
        {...props}
      />
      {props.value !== '' && (
        <Pressable
          role="button"
          aria-label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-70"
        >
          <Icon icon={X} size={16} color="muted" />
        </Pressable>
      )}
    </View>
  );
}
