import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useEntitlementStore } from '@/stores/useEntitlementStore';
import { formatDate } from '@/utils/format';

export function ActiveSubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const expiresAt = useEntitlementStore((state) => state.expiresAt);
  return (
    <Card accessible className="flex-row items-center gap-3">
      <IconTile icon={BadgeCheck} color="green" />
      <View className="flex-1">
        <Text variant="cardTitle">
          {expiresAt
            ? t('paywall.activeUntil', { date: formatDate(expiresAt) })
            : t('paywall.active')}
        </Text>
        <Text variant="caption">{t('paywall.manage')}</Text>
      </View>
    </Card>
  );
}
