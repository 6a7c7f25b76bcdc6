import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { BottomBar, Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePurchase } from '@/hooks/usePurchase';

import { ActiveSubscriptionCard } from './ActiveSubscriptionCard';
import { BenefitList } from './BenefitList';
import { Checkout } from './Checkout';
import { PremiumHero } from './PremiumHero';

interface PaywallProps {
  feature?: string;
  onUnlocked?: () => void;
}

export function Paywall({ feature, onUnlocked }: PaywallProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const purchase = usePurchase(onUnlocked);
  const titleKey = isPremium ? 'activeTitle' : 'title';

  const restoreButton = (
    <Button
      isCompact
      variant="secondary"
      className="rounded-full px-4"
      label={t('paywall.restore')}
      isBusy={purchase.pendingKind === 'restore'}
      isDisabled={purchase.pendingKind !== null}
      onPress={() => purchase.submit({ kind: 'restore' })}
    />
  );

  return (
    <Screen>
      <Header trailing={!isPremium && restoreButton} />
      <ScreenScrollView bottomInset={0}>
        <PremiumHero title={t(`paywall.${titleKey}`)} accent={t(`paywall.${titleKey}Accent`)} />
        {isPremium && <ActiveSubscriptionCard />}
        <BenefitList firstFeature={feature} />
        {!isPremium && (
          <>
            <Text variant="caption" className="px-1">
              {t('paywall.freeTier')}
            </Text>
            <Text variant="caption" className="px-1">
              {t('paywall.terms')}
            </Text>
          </>
        )}
      </ScreenScrollView>
      <BottomBar>
        {isPremium ? (
          <Button label={t('paywall.done')} onPress={() => onUnlocked?.()} />
        ) : (
          <Checkout purchase={purchase} />
        )}
      </BottomBar>
    </Screen>
  );
}
