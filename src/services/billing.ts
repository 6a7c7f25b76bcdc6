export interface Entitlement {
  active: boolean;
  productId: string;
  expiresAt: string | null;
}

export const NO_ENTITLEMENT: Entitlement = { active: false, productId: '', expiresAt: null };

export function hasPassed(timestamp: string): boolean {
  return Date.parse(timestamp) <= Date.now();
}

export function isEntitlementActive({ active, expiresAt }: Entitlement): boolean {
  return active && (expiresAt === null || !hasPassed(expiresAt));
}

export interface Plan {
  productId: string;
  period: 'monthly' | 'yearly';
  priceRupees: number;
}

export class BillingError extends Error {
  constructor(readonly reason: 'cancelled' | 'refused' | 'unreachable') {
    super(`Billing request failed: ${reason}`);
  }
}

/** The app's only view of the store. Every method rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

const rejectAsUnreachable = (): Promise<never> => Promise.reject(new BillingError('unreachable'));

/** The production implementation while no store is connected. */
export const storeBilling: Billing = {
  getPlans: rejectAsUnreachable,
  purchase: rejectAsUnreachable,
  restore: rejectAsUnreachable,
  getEntitlement: rejectAsUnreachable,
};
