import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useColors } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/mergeClasses';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  prefix?: string;
  suffix?: string;
  error?: string;
}

export function TextField({
  label,
  prefix,
  suffix,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-ink' : 'border-line';
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      <View
        className={twJoin(
          'flex-row items-center gap-1.5 rounded-xl border bg-card px-3.5',
          error ? 'border-danger' : validBorder,
        )}
      >
        {prefix && <Text className="text-[16px] text-muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-12 min-w-0 flex-1 px-0 py-3 font-regular text-[16px] text-ink outline-none"
          {...inputProps}
        />
        {suffix && <Text className="text-muted">{suffix}</Text>}
      </View>
      {error ? (
        <Text variant="caption" role="alert" className="text-danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
