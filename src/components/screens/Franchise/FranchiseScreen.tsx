import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockedState } from '@/components/premium/LockedState';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useTabBarInset } from '@/hooks/useTabBarInset';

import { BrandList } from './BrandList';
import { LocationPicker } from './LocationPicker';
import { type FranchiseScan, useFranchiseScan } from './useFranchiseScan';

function LockedTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView bottomInset={useTabBarInset()}>
      <Text className="mb-1 mt-2 text-muted">{t('franchise.lockedLead')}</Text>
      <LockedState feature="franchise" />
    </ScreenScrollView>
  );
}

function MissingScan({ scanId, query }: FranchiseScan): ReactElement {
  const { t } = useTranslation();
  if (scanId !== null && query.isPending) return <Skeleton cardCount={5} />;
  const state = scanId === null ? 'noScan' : 'unreadableScan';
  return (
    <EmptyState
      icon={scanId === null ? Store : FileX}
      title={t(`franchise.${state}.title`)}
      message={t(`franchise.${state}.message`)}
      action={{ label: t('common.goToScan'), onPress: () => router.navigate('/') }}
    />
  );
}

function UnlockedTab(): ReactElement {
  const franchiseScan = useFranchiseScan();
  const tabBarInset = useTabBarInset();
  const scan = franchiseScan.query.data;
  return (
    <>
      {franchiseScan.scanId !== null && (
        <View className="px-4 pb-2">
          <LocationPicker {...franchiseScan} />
        </View>
      )}
      {scan ? (
        <BrandList key={scan.id} scan={scan} />
      ) : (
        <ScreenScrollView bottomInset={tabBarInset}>
          <MissingScan {...franchiseScan} />
        </ScreenScrollView>
      )}
    </>
  );
}

export function FranchiseScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <Screen>
      <View className="px-4 pt-5">
        <PageTitle text={t('franchise.title')} accent={t('franchise.titleAccent')} />
      </View>
      {isPremium ? <UnlockedTab /> : <LockedTab />}
    </Screen>
  );
}
