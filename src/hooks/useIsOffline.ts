import { useNetInfo } from '@react-native-community/netinfo';

/** True only when the device reports no network; an unreachable server is a request error. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
