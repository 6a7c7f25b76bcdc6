import { useNetInfo } from '@react-native-community/netinfo';

/** Sets the connection state that `useIsOffline` reads at its next render. */
export function setConnected(isConnected) {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected });
}
