/** The entry point of the browser preview. */
import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { storeBilling } from '@/services/billing';

import { getDevApiUrl } from './apiUrl';

registerApp({
  apiUrl: getDevApiUrl(window.location.hostname),
  billing: storeBilling,
});
