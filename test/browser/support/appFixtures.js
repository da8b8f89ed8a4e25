import { expect } from '@playwright/test';
import { serveWebExport } from '../../../dev/webExportServer';
import { signIn, waitForCache } from './appPage';
import { openConsole } from './consolePage';
import { test as base } from './serverFixtures';

const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // Chromium treats a page that Playwright serves as public, and asks before it calls loopback.
  permissions: ['local-network-access'],
};

/** An installed app needs no network to load, so its own files are served even while offline. */
function serveAppFilesOffline(context, appUrl) {
  return context.route(`${appUrl}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ contentType: response.headers.get('content-type'), body });
  });
}

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const webExport = await serveWebExport();
      await use(webExport.url);
      webExport.close();
    },
    { scope: 'worker' },
  ],

  serverEnvironment: [({ appUrl }, use) => use({ CORS_ORIGINS: appUrl }), { scope: 'worker' }],

  /**
   * Opens the app in a new browser context at phone size, signed in as `account` when one is given.
   * `settings` are the dev entry's browser settings; other options go to the context.
   * The test fails when the app throws an uncaught error.
   */
  openApp: async ({ browser, server, appUrl }, use) => {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async (account, { settings, ...contextOptions } = {}) => {
      const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
      contexts.push(context);
      await serveAppFilesOffline(context, appUrl);
      await context.addInitScript((value) => (window.cleartideSettings = value), {
        serverUrl: server.url,
        ...settings,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(appUrl);
      if (account) {
        await signIn(page, server, account.email);
        await waitForCache(page);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** The app, signed in as `patient`. */
  app: async ({ openApp, patient }, use) => use(await openApp(patient)),

  /** The console, signed in as the clinic's nurse. */
  consolePage: async ({ browser, server, clinic }, use) => {
    const page = await openConsole(browser, server, clinic.staff);
    await use(page);
    await page.context().close();
  },
});
