import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { type PremiumFeature, requirePremium } from '@/stores/premiumGate';

import { BenefitList } from './BenefitList';

/** The content of a premium tab for a free user. */
export function LockedState({ feature }: { feature: PremiumFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <BenefitList firstFeature={feature} />
      <Button icon={Lock} label={t('paywall.seePlans')} onPress={() => requirePremium(feature)} />
    </>
  );
}
