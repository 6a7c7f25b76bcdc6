import { deviceLocation, type LocationService } from '@/services/location';
import { showToast } from '@/stores/useToastStore';

/** The device's location service, except that a page cannot open the browser's settings. */
export const browserLocation: LocationService = {
  ...deviceLocation,
  openSettings: async () =>
    showToast({ tone: 'info', message: 'In the preview, allow location from the address bar.' }),
};
