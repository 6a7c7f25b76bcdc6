import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { LatLng } from '@/domain/geo/distance';
import type { LocationPermission, PositionResult } from '@/services/location';
import { useScanStore } from '@/stores/useScanStore';

import { useServices } from './useServices';

/** Beyond this, a position may be in another street than the shop. */
const MAX_PRECISE_ACCURACY_M = 150;
const SLOW_POSITION_MS = 4000;

export type LocationStatus =
  | 'idle'
  | 'undetermined'
  | 'denied'
  | 'locating'
  | 'slow'
  | 'servicesOff'
  | 'unavailable'
  | 'coarse'
  | 'lastKnown';

interface DeviceLocation {
  status: LocationStatus;
  isLocating: boolean;
  /** Asks for the permission if needed, then moves the pin to the device's position. */
  locate: () => void;
}

const getPin = (): LatLng | null => useScanStore.getState().pin;

function getResultStatus(result: PositionResult): LocationStatus {
  if (result.status !== 'found') return result.status;
  if (result.isLastKnown) return 'lastKnown';
  return (result.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M ? 'coarse' : 'idle';
}

/**
 * Places the pin at the device's position: on request, and without a prompt while there is no pin.
 * Each status belongs to one pin, so placing another ends the status and discards a late position.
 */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const pin = useScanStore((state) => state.pin);
  const [outcome, setOutcome] = useState<{ status: LocationStatus; pin: LatLng | null } | null>(
    null,
  );
  // Without a pin, the permission check below is the first step of locating.
  const initialStatus = pin ? 'idle' : 'locating';
  const status = outcome?.pin === pin ? outcome.status : initialStatus;

  function reportStatus(startPin: LatLng | null, nextStatus: LocationStatus): void {
    if (getPin() === startPin) setOutcome({ status: nextStatus, pin: startPin });
  }

  async function movePinToDevice(startPin: LatLng | null): Promise<void> {
    reportStatus(startPin, 'locating');
    const slowTimer = setTimeout(() => reportStatus(startPin, 'slow'), SLOW_POSITION_MS);
    const result = await location.getPosition().finally(() => clearTimeout(slowTimer));
    if (getPin() !== startPin) return;
    if (result.status === 'found') useScanStore.setState({ pin: result.position });
    reportStatus(getPin(), getResultStatus(result));
  }

  function startLocating(permissionRequest: Promise<LocationPermission>): void {
    const startPin = getPin();
    permissionRequest
      .then((permission) =>
        permission === 'granted' ? movePinToDevice(startPin) : reportStatus(startPin, permission),
      )
      .catch(() => reportStatus(startPin, 'unavailable'));
  }

  const locateIfPermitted = useEffectEvent(() => startLocating(location.getPermission()));

  useEffect(() => {
    if (pin === null) locateIfPermitted();
  }, [pin]);

  // The user fixes these two in the system settings and then comes back.
  useEffect(() => {
    if (status !== 'denied' && status !== 'servicesOff') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') locateIfPermitted();
    });
    return () => subscription.remove();
  }, [status]);

  return {
    status,
    isLocating: status === 'locating' || status === 'slow',
    locate: () => startLocating(location.requestPermission()),
  };
}
