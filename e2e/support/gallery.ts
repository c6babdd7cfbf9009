import path from 'node:path';

import { expect, type Page, type Route } from '@playwright/test';

import type { UserAccount } from './accounts';
import { openAppInPage, type OpenOptions } from './app';
import { getEnvironment } from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const LAYOUT_DELAY_MS = 250;

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontSize: 'M' },
  { suffix: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 }, fontSize: 'XL' },
  // Last, so that the test continues in the default variant.
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT, fontSize: 'M' },
] as const;

type StateOptions = OpenOptions & {
  account: UserAccount;
  /** The path of the screen's main request, without its query. */
  path: string | RegExp;
  /** The response that gives the empty state. Omit it for a screen that has none. */
  emptyBody?: unknown;
};

export type Gallery = {
  /** Captures the current page in light, in dark, and at 320×568 with font size XL. */
  capture: (name: string) => Promise<void>;
  /** Opens a screen and captures its loading, empty, error and offline states. */
  captureStates: (name: string, options: StateOptions) => Promise<void>;
};

function setFontSize(page: Page, fontSize: string): Promise<void> {
  return page.evaluate((size) => {
    const prefs: object = JSON.parse(localStorage.getItem('displayPrefs') ?? '{}');
    localStorage.setItem('displayPrefs', JSON.stringify({ ...prefs, fontSize: size }));
    dispatchEvent(new StorageEvent('storage'));
  }, fontSize);
}

export function createGallery(page: Page, area: string): Gallery {
  async function capture(name: string): Promise<void> {
    for (const { suffix, colorScheme, viewport, fontSize } of VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await setFontSize(page, fontSize);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, area, `${name}.${suffix}.png`) });
    }
  }

  async function captureStates(name: string, options: StateOptions): Promise<void> {
    const { account, path: requestPath, emptyBody } = options;
    const isMainRequest = ({ origin, pathname }: URL) =>
      origin === getEnvironment().apiUrl &&
      (typeof requestPath === 'string' ? pathname === requestPath : requestPath.test(pathname));
    const waitForRetryButton = () =>
      expect(page.getByRole('button', { name: /retry|try again/i }).first()).toBeVisible();

    async function captureState(
      state: string,
      respond: (route: Route) => unknown,
      prepare?: () => Promise<void>,
    ) {
      await page.route(isMainRequest, respond);
      const request = page.waitForRequest((candidate) => isMainRequest(new URL(candidate.url())));
      await openAppInPage(page, account, options);
      await request;
      await prepare?.();
      await capture(`${name}-${state}`);
      await page.unroute(isMainRequest);
    }

    await captureState('loading', () => undefined);
    if (emptyBody !== undefined) await captureState('empty', (route) => route.fulfill({ json: emptyBody }));
    const errorResponse = { status: 500, json: { code: 'internal_error', message: 'simulated failure' } };
    await captureState('error', (route) => route.fulfill(errorResponse), waitForRetryButton);
    await captureState(
      'offline',
      (route) => route.abort(),
      () => page.context().setOffline(true).then(waitForRetryButton),
    );
    await page.context().setOffline(false);
  }

  return { capture, captureStates };
}
