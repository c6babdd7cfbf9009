import path from 'node:path';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createInstitute, type TestInstitute, type UserAccount } from './accounts';
import { openAppInPage, type OpenOptions } from './app';
import { createGallery, type Gallery } from './gallery';

type Fixtures = {
  /** A new, empty institute for this test. */
  institute: TestInstitute;
  /** Opens the app in `page`; a null account opens it signed out. */
  openApp: (account: UserAccount | null, options?: OpenOptions) => Promise<void>;
  /** Opens the app in another browser context, which has its own storage. */
  openSecondPhone: (account: UserAccount | null, options?: OpenOptions) => Promise<Page>;
  /** Writes to screenshots/<name of the spec file>/. */
  gallery: Gallery;
};

export const test = baseTest.extend<Fixtures>({
  async page({ page }, use) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  async institute({}, use) {
    await use(await createInstitute());
  },

  async openApp({ page }, use) {
    await use((account, options) => openAppInPage(page, account, options));
  },

  async openSecondPhone({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (account, options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await openAppInPage(page, account, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async gallery({ page }, use, testInfo) {
    await use(createGallery(page, path.basename(testInfo.file, '.spec.ts')));
  },
});

export { expect };
export { createSecondSession, createUploadFile, signInDemoAccount, type Account } from './accounts';
export { readSharedPdfHtml, restartApp } from './app';
