import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActiveSubscriptionCard } from '@/components/premium/ActiveSubscriptionCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { hasPassed } from '@/services/billing';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { formatDate } from '@/utils/format';

export function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { productId, expiresAt } = useEntitlementStore();
  if (isPremium) return <ActiveSubscriptionCard />;

  const status = productId === '' ? 'free' : 'lapsed';
  // A refunded subscription ends before its `expiresAt`.
  const title =
    expiresAt && hasPassed(expiresAt)
      ? t('settings.subscription.lapsed.titleWithDate', { date: formatDate(expiresAt) })
      : t(`settings.subscription.${status}.title`);
  return (
    <Card className="gap-3.5">
      <View accessible className="flex-row items-center gap-3">
        <IconTile icon={Crown} color="ochre" />
        <View className="flex-1">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption">{t(`settings.subscription.${status}.detail`)}</Text>
        </View>
      </View>
      <Button
        isCompact
        label={t(status === 'free' ? 'paywall.seePlans' : 'settings.subscription.lapsed.renew')}
        onPress={() => router.navigate('/paywall')}
      />
    </Card>
  );
}
