import type { Page } from '@playwright/test';

import { API_PORT_STORAGE_KEY } from '../../dev/preview/previewSettings';
import { PRINT_FRAME_ID } from '../../dev/preview/previewSharing';
import type { InitialRoute } from '../../src/navigation/SessionNavigator';
import type { UserAccount } from './accounts';
import { getEnvironment } from './environment';
import { BLANK_PAGE_PATH } from './serveDirectory';

export type OpenOptions = { screen?: InitialRoute['name']; params?: object };

/** Stops the app and starts it again with its storage intact. This also works offline, unlike `page.reload`. */
export async function restartApp(page: Page, { screen, params }: OpenOptions = {}): Promise<void> {
  const { appUrl } = getEnvironment();
  const route = new URLSearchParams({
    ...(screen && { screen }),
    ...(params && { params: JSON.stringify(params) }),
  });
  await page.goto(`${appUrl}${BLANK_PAGE_PATH}`);
  await page.goto(`${appUrl}/#${route}`);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** Opens the app in `page` with the session of `account`, or signed out when it is null. */
export async function openAppInPage(
  page: Page,
  account: UserAccount | null,
  options?: OpenOptions,
): Promise<void> {
  const { appUrl, apiUrl } = getEnvironment();
  const entries = {
    [API_PORT_STORAGE_KEY]: new URL(apiUrl).port,
    'session.token': account?.token ?? '',
    'session.me': account ? JSON.stringify(await account.api.get('/me')) : '',
  };
  await page.goto(`${appUrl}${BLANK_PAGE_PATH}`);
  await page.evaluate((values) => void Object.assign(localStorage, values), entries);
  await restartApp(page, options);
}

/** The HTML that the app last passed to `sharePdf`. */
export async function readSharedPdfHtml(page: Page): Promise<string> {
  return (await page.locator(`#${PRINT_FRAME_ID}`).getAttribute('srcdoc')) ?? '';
}
