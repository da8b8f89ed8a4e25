import { expect } from '@playwright/test';
import { buildExchange, buildLab } from '../../support/inputs';
import { openConsolePath } from '../support/consolePage';
import { sendMessage, test } from './fixtures';

const MARKUP = '<img src=x data-injected onerror=alert(1)>';

// The CSP would block the handler even if the element were created, so the tests look for the element.
const getInjectedElements = (page) => page.locator('[data-injected], a[href^=javascript]');

test('markup that users typed is shown as text on every screen', async ({
  page,
  server,
  clinic,
}) => {
  const patient = await server.createPatient(clinic, { displayName: MARKUP });
  await patient.post('/exchanges', buildExchange({ effluent: 'cloudy', notes: `note ${MARKUP}` }));
  await patient.post('/labs', buildLab({ test: `lab ${MARKUP}` }));
  await sendMessage(patient, `message ${MARKUP}`);
  await clinic.staff.post('/care-records', {
    patientId: patient.id,
    type: 'advice',
    body: `advice ${MARKUP}`,
  });
  await clinic.staff.post('/articles', {
    title: `title ${MARKUP}`,
    category: MARKUP,
    bodyHtml: '<p>Text</p>',
  });

  const prefixesByPath = {
    '': '',
    [`patients/${patient.id}`]: '',
    [`patients/${patient.id}/records`]: 'note ',
    [`patients/${patient.id}/records?kind=labs`]: 'lab ',
    [`patients/${patient.id}/care`]: 'advice ',
    [`inbox/${patient.id}`]: 'message ',
    [`patients/${patient.id}/messages`]: 'message ',
    articles: 'title ',
    audit: '',
  };
  for (const [path, prefix] of Object.entries(prefixesByPath)) {
    await openConsolePath(page, path);
    await expect(page.getByRole('main'), path).toContainText(prefix + MARKUP);
    await expect(getInjectedElements(page), path).toHaveCount(0);
  }
});

test('the editor and preview drop active content that the database holds', async ({
  page,
  server,
  clinic,
}) => {
  const [article] = await clinic.staff.listItems('/articles');
  const bodyHtml = `<p>Kept <a href="javascript:alert(1)">text</a></p>${MARKUP}<script data-injected>alert(1)</script>`;
  await server.pool.query('UPDATE articles SET body_html = $2 WHERE id = $1', [
    article.id,
    bodyHtml,
  ]);
  await openConsolePath(page, `articles/${article.id}`);
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Kept text');
  await expect(getInjectedElements(page)).toHaveCount(0);
});

test('markup typed into an article stays text', async ({ page }) => {
  await openConsolePath(page, 'articles/new');
  await page.getByRole('textbox', { name: 'Text' }).fill(MARKUP);
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText(MARKUP);
  await expect(getInjectedElements(page)).toHaveCount(0);
});
