import { expect, type Page } from '@playwright/test';

import { pressButton } from './examPlayer';

export async function grantProctoringPermissions(page: Page): Promise<void> {
  await page.context().grantPermissions(['camera', 'geolocation']);
  await page.context().setGeolocation({ latitude: 59.3293, longitude: 18.0686, accuracy: 12 });
}

/** Continues from the proctoring check, once Chromium's fake camera has passed it. */
export async function startProctoredExam(page: Page): Promise<void> {
  await expect(page.getByText('Your phone is ready')).toBeVisible();
  await pressButton(page, 'Start exam');
  await expect(page.getByText(/^Question 1 of/)).toBeVisible();
}
