import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const returnToScan = (): void => {
    router.dismissTo('/');
    void retry();
  };
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.goToScan'), onPress: returnToScan }}
      />
    </Screen>
  );
}
