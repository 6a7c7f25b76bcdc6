/** The entry point of `npm run dev` on a phone. */
import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { registerApp } from '@/registerApp';
import { storeBilling } from '@/services/billing';

import { getDevApiUrl } from './apiUrl';

const [bundlerHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');

registerApp({
  apiUrl: getDevApiUrl(bundlerHost),
  billing: storeBilling,
});
