import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { storeBilling } from '@/services/billing';

registerApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  billing: storeBilling,
});
