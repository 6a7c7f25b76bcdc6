import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EstimatesNote } from '@/components/ui/EstimatesNote';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useTabBarInset } from '@/hooks/useTabBarInset';

import { ClearDataCard } from './ClearDataCard';
import { DataSourcesCard } from './DataSourcesCard';
import { PreferencesCard } from './PreferencesCard';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { SettingsFooter } = useServices();
  return (
    <Screen>
      <ScreenScrollView bottomInset={useTabBarInset()}>
        <View className="pb-1 pt-5">
          <PageTitle text={t('settings.title')} accent={t('settings.titleAccent')} />
        </View>
        <SubscriptionCard />
        <SectionHeading title={t('settings.preferences')} />
        <PreferencesCard />
        <SectionHeading title={t('settings.estimates')} />
        <EstimatesNote />
        <SectionHeading title={t('settings.sources.heading')} />
        <DataSourcesCard />
        <SectionHeading title={t('settings.data.heading')} />
        <ClearDataCard />
        <Text variant="caption" className="text-center">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        {SettingsFooter && <SettingsFooter />}
      </ScreenScrollView>
    </Screen>
  );
}
