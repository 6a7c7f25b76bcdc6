import { create } from 'zustand';

import { type Billing, BillingError, type Entitlement, type Plan } from '@/services/billing';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

export const FAKE_BILLING_MODES = [
  'active',
  'lapsed',
  'cancelled',
  'refused',
  'slow',
  'unreachable',
] as const;

export type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

const SLOW_REPLY_MS = 3000;
const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_BY_PERIOD = { monthly: 30, yearly: 365 };
const PLANS: Plan[] = [
  { productId: 'premium_monthly', period: 'monthly', priceRupees: 199 },
  { productId: 'premium_yearly', period: 'yearly', priceRupees: 1499 },
];

export const useFakeBillingMode = create<FakeBillingMode>(() => 'active');

function buildEntitlement(productId: string, daysFromNow: number): Entitlement {
  const expiresAt = new Date(Date.now() + daysFromNow * DAY_MS).toISOString();
  return { active: daysFromNow > 0, productId, expiresAt };
}

/** Waits or rejects as the selected mode requires, then returns that mode. */
async function simulateRequest(): Promise<FakeBillingMode> {
  const mode = useFakeBillingMode.getState();
  if (mode === 'unreachable') throw new BillingError(mode);
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
  return mode;
}

/** An in-memory store. It starts from the app's stored entitlement, so a reload keeps a purchase. */
export function createFakeBilling(): Billing {
  let entitlement: Entitlement | undefined;

  const getEntitlement = async (): Promise<Entitlement> => {
    entitlement ??= useEntitlementStore.getState();
    const mode = await simulateRequest();
    if (mode === 'lapsed') return buildEntitlement(entitlement.productId || PLANS[0].productId, -1);
    return entitlement;
  };

  return {
    getEntitlement,
    getPlans: () => simulateRequest().then(() => PLANS),
    async restore() {
      if (useFakeBillingMode.getState() === 'refused') throw new BillingError('refused');
      return getEntitlement();
    },
    async purchase(productId) {
      const mode = await simulateRequest();
      const plan = PLANS.find((candidate) => candidate.productId === productId);
      if (mode === 'cancelled') throw new BillingError('cancelled');
      if (mode === 'refused' || !plan) throw new BillingError('refused');
      // Buying again ends a lapse.
      if (mode === 'lapsed') useFakeBillingMode.setState('active');
      entitlement = buildEntitlement(productId, DAYS_BY_PERIOD[plan.period]);
      return entitlement;
    },
  };
}
