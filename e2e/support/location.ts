import type { Page } from '@playwright/test';

import type { LatLng } from '../../src/domain/geo/distance';

export async function allowLocation(page: Page, { lat, lng }: LatLng, accuracy = 10) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Chromium denies every permission that a list of granted ones leaves out. */
export async function denyLocation(page: Page) {
  await page.context().grantPermissions([]);
}
