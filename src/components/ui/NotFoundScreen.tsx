import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={MapPinOff}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.goToScan'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
