import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildExchange, buildVitals } from '../../support/inputs';
import { openConsole } from '../support/consolePage';
import { test as base } from '../support/serverFixtures';

export const UNREACHABLE_MESSAGE = 'The server cannot be reached';

/** `page` is the console, signed in as the clinic's nurse. An uncaught page error fails the test. */
export const test = base.extend({
  page: async ({ browser, server, clinic }, use) => {
    const page = await openConsole(browser, server, clinic.staff);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use(page);
    await page.context().close();
    expect(pageErrors).toEqual([]);
  },
});

export function raiseUrgentAlert(patient) {
  return patient.post('/exchanges', buildExchange({ effluent: 'cloudy' }));
}

export function raiseWeightAlert(patient) {
  return patient.post('/vitals', buildVitals({ weightKg: 62.5 }));
}

export function sendMessage(sender, text, fields) {
  return sender.post('/messages', { id: randomUUID(), text, ...fields });
}

export function openSection(page, name) {
  return page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
}

export function getSignInHeading(page) {
  return page.getByRole('heading', { name: 'Sign in to Cleartide' });
}

/** Returns a URL predicate for `page.route` that matches one API path with any query. */
export function matchPath(path) {
  return (url) => url.pathname === path;
}

/** Returns an array to which every later request for `path` with `method` is appended. */
export function recordRequests(page, method, path) {
  const requests = [];
  page.on('request', (request) => {
    if (request.method() === method && new URL(request.url()).pathname === path)
      requests.push(request);
  });
  return requests;
}

/** Lets the next POST to `path` reach the server, and drops its reply. */
export function dropNextReply(page, path) {
  let isDropped = false;
  return page.route(matchPath(path), async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.continue();
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}

/** Playwright reports every page as visible, so the state is overridden. */
export function setTabVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}
