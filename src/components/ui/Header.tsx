import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5 bg-page px-3.5 py-2.5">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
      <View className="flex-1">
        {title ? (
          <Text variant="subheading" role="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
