import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

interface SearchMessageProps {
  icon: LucideIcon;
  messageKey: 'hint' | 'invalid' | 'linkWithoutCoordinates' | 'noMatch' | 'offline' | 'failed';
  onRetry?: () => void;
}

/** An empty state kept at the top of the screen, where the keyboard does not cover it. */
export function SearchMessage({ icon, messageKey, onRetry }: SearchMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        icon={icon}
        title={t(`scan.search.${messageKey}.title`)}
        message={t(`scan.search.${messageKey}.message`)}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
