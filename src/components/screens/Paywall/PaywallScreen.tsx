import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Paywall } from '@/components/premium/Paywall';
import { discardPendingAction, runPendingAction } from '@/stores/premiumGate';
import { goBack } from '@/utils/navigation';

function returnToFeature(): void {
  goBack();
  runPendingAction();
}

export function PaywallScreen(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  useEffect(() => discardPendingAction, []);
  return <Paywall feature={feature} onUnlocked={returnToFeature} />;
}
