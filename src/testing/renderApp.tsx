import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { queryClient } from '@/http/queryClient';
import { storeBilling } from '@/services/billing';
import { devicePdfExporter } from '@/services/pdf';
import type { Services } from '@/services/types';

import { createFakeLocation } from './fakeLocation';

/** Renders the app's real routes at `initialUrl`. */
export async function renderApp(
  initialUrl: string,
  serviceOverrides: Partial<Services> = {},
): Promise<void> {
  const services: Services = {
    apiUrl: '',
    billing: storeBilling,
    location: createFakeLocation(),
    pdf: devicePdfExporter,
    TileMap: null,
    ...serviceOverrides,
  };
  queryClient.clear();
  await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren): ReactElement => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
}
