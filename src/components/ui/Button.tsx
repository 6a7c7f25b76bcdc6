import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useTheme';
import { mergeClasses } from '@/utils/mergeClasses';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { container: 'border-ink bg-ink', color: 'onInk' },
  secondary: { container: 'border-line bg-card', color: 'ink' },
  text: { container: 'border-transparent bg-transparent', color: 'body' },
  destructive: { container: 'border-danger bg-danger', color: 'onInk' },
} as const;
const DISABLED = { container: 'border-line bg-soft', color: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isInactive = isDisabled || isBusy;
  const { container, color } = isInactive ? DISABLED : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isInactive}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-xl border px-3 py-2 active:opacity-80',
        isCompact ? 'min-h-11' : 'min-h-[52px]',
        container,
        className,
      )}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} size={isCompact ? 16 : 18} color={color} />}
      <Text
        variant="strong"
        className={mergeClasses('shrink text-center', !isCompact && 'text-[16px] leading-[22px]')}
        style={{ color: colors[color] }}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
