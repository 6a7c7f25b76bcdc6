import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_HOUR } from '@/constants/time';
import {
  recheckExpiry,
  refreshEntitlement,
  useEntitlementStore,
} from '@/stores/useEntitlementStore';

import { useServices } from './useServices';

/** A delay beyond 2³¹ ms overflows, and a yearly plan is longer, so the timer is renewed. */
const MAX_TIMER_DELAY_MS = MS_PER_HOUR;

/** Calls `callback` once the clock reaches `timestamp`; returns a function that cancels it. */
function scheduleAt(timestamp: number, callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleCheck = (): void => {
    const delayMs = Math.min(timestamp - Date.now(), MAX_TIMER_DELAY_MS);
    timer = setTimeout(() => (Date.now() >= timestamp ? callback() : scheduleCheck()), delayMs);
  };
  if (timestamp > Date.now()) scheduleCheck();
  return () => clearTimeout(timer);
}

/** Checks the entitlement at start-up, on returning to the foreground and at its expiry. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const expiresAt = useEntitlementStore((state) => state.expiresAt);

  const checkEntitlement = useCallback(() => {
    recheckExpiry();
    void refreshEntitlement(billing);
  }, [billing]);

  useEffect(() => {
    checkEntitlement();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') checkEntitlement();
    });
    return () => subscription.remove();
  }, [checkEntitlement]);

  useEffect(() => {
    if (expiresAt !== null) return scheduleAt(Date.parse(expiresAt), checkEntitlement);
  }, [expiresAt, checkEntitlement]);
}
