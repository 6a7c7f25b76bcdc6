import type { PropsWithChildren, ReactNode } from 'react';

import { useIsPremium } from '@/hooks/useIsPremium';
import type { PremiumFeature } from '@/stores/premiumGate';

import { Paywall } from './Paywall';

interface PremiumGateProps extends PropsWithChildren {
  feature: PremiumFeature;
}

/** Shows the Paywall in place of a premium screen, as after a deep link or a lapse. */
export function PremiumGate({ feature, children }: PremiumGateProps): ReactNode {
  return useIsPremium() ? children : <Paywall feature={feature} />;
}
