import { router } from 'expo-router';

import { isEntitlementActive } from '@/services/billing';

import { useEntitlementStore } from './useEntitlementStore';

export const PREMIUM_FEATURES = [
  'ideas',
  'spots',
  'franchise',
  'floorPlan',
  'pdf',
  'compare',
] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

let pendingAction: (() => void) | undefined;

/** Runs `action` for a subscriber. Otherwise opens the Paywall, which runs it after a purchase. */
export function requirePremium(feature: PremiumFeature, action?: () => void): void {
  if (isEntitlementActive(useEntitlementStore.getState())) {
    action?.();
    return;
  }
  pendingAction = action;
  // Unlike `push`, `navigate` opens one Paywall on a double tap.
  router.navigate(`/paywall?feature=${feature}`);
}

export function discardPendingAction(): void {
  pendingAction = undefined;
}

export function runPendingAction(): void {
  pendingAction?.();
  discardPendingAction();
}
