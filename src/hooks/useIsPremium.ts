import { isEntitlementActive } from '@/services/billing';
import { useEntitlementStore } from '@/stores/useEntitlementStore';

export function useIsPremium(): boolean {
  return useEntitlementStore(isEntitlementActive);
}
