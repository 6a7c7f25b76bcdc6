import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { type Billing, type Entitlement, NO_ENTITLEMENT } from '@/services/billing';

import { createPersistedStore } from './persistedStore';

export const useEntitlementStore = createPersistedStore<Entitlement>({
  name: 'entitlement',
  version: 1,
  schema: z.object({
    active: z.boolean(),
    productId: z.string(),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
  }),
  defaults: NO_ENTITLEMENT,
});

/** Adopts the store's entitlement. An unreachable store leaves the stored one in force. */
export async function refreshEntitlement(billing: Billing): Promise<void> {
  await useEntitlementStore.load();
  const stateBeforeRequest = useEntitlementStore.getState();
  const entitlement = await billing.getEntitlement().catch(() => null);
  // A purchase that completed during the request is newer than this reply.
  if (entitlement && isEqual(useEntitlementStore.getState(), stateBeforeRequest)) {
    useEntitlementStore.setState(entitlement);
  }
}

/** Applies the result of a purchase or restore, after the stored state so that it is not lost. */
export async function setEntitlement(entitlement: Entitlement): Promise<void> {
  await useEntitlementStore.load();
  useEntitlementStore.setState(entitlement);
}

/** Makes every selector of the store compare `expiresAt` with the clock again. */
export function recheckExpiry(): void {
  useEntitlementStore.setState({});
}
