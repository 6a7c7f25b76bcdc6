import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BillingError, isEntitlementActive } from '@/services/billing';
import { setEntitlement } from '@/stores/useEntitlementStore';
import { showToast } from '@/stores/useToastStore';

import { useServices } from './useServices';

type PurchaseRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };
type PurchaseFailure = BillingError['reason'] | 'nothingToRestore';

export interface Purchase {
  submit: (request: PurchaseRequest) => void;
  pendingKind: PurchaseRequest['kind'] | null;
  failure: PurchaseFailure | null;
}

/**
 * Buys or restores a subscription. A late reply still unlocks the app, but `onUnlocked` runs only
 * while the calling screen is mounted.
 */
export function usePurchase(onUnlocked?: () => void): Purchase {
  const { t } = useTranslation();
  const { billing } = useServices();

  const sendRequest = async (request: PurchaseRequest): Promise<PurchaseFailure | null> => {
    const isRestore = request.kind === 'restore';
    try {
      const entitlement = await (isRestore
        ? billing.restore()
        : billing.purchase(request.productId));
      if (!isEntitlementActive(entitlement)) return isRestore ? 'nothingToRestore' : 'refused';
      await setEntitlement(entitlement);
      showToast({
        tone: 'success',
        message: t(isRestore ? 'paywall.restored' : 'paywall.purchased'),
      });
      return null;
    } catch (error) {
      return error instanceof BillingError ? error.reason : 'unreachable';
    }
  };

  const { mutate, isPending, variables, data } = useMutation({ mutationFn: sendRequest });
  return {
    submit: (request) => mutate(request, { onSuccess: (failure) => !failure && onUnlocked?.() }),
    pendingKind: isPending ? variables.kind : null,
    failure: data ?? null,
  };
}
