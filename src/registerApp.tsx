import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { apiClient } from '@/http/client';
import { routes } from '@/routes';
import type { Services } from '@/services/types';

/** Starts the app with the services of an entry point. */
export function registerApp(services: Services): void {
  apiClient.defaults.baseURL = services.apiUrl;
  // The app reads only `isConnected`, and the default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
