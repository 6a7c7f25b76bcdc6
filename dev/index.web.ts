/** The entry point of the browser preview. */
import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { getDevApiUrl } from './apiUrl';
import { createFakeBilling } from './billing.fake';
import { BillingControl } from './BillingControl';
import { browserLocation } from './browserLocation';
import { browserPdfExporter } from './pdf.fake';

registerApp({
  apiUrl: getDevApiUrl(window.location.href),
  billing: createFakeBilling(),
  location: browserLocation,
  pdf: browserPdfExporter,
  TileMap: null,
  SettingsFooter: BillingControl,
});
