import { Linking } from 'react-native';

import { showToast } from '@/stores/useToastStore';

/** Opens `url` in the browser, or shows `failureMessage` when no app can open it. */
export function openLink(url: string, failureMessage: string): void {
  Linking.openURL(url).catch(() => showToast({ tone: 'error', message: failureMessage }));
}
