import { ErrorScreen } from '@/components/screens/Root/ErrorScreen';

export { RootLayout as default } from '@/components/screens/Root/RootLayout';

export const unstable_settings = {
  // A deep link opens above the tabs, so Back leads into the app.
  anchor: '(tabs)',
  screenErrorBoundary: ErrorScreen,
};
