import { expect } from '@playwright/test';
import { fillFields, getButton, openConsolePath, pressDialogButton } from '../support/consolePage';
import { openSection, test, UNREACHABLE_MESSAGE } from './fixtures';

const STARTER_TITLE = 'Cloudy fluid: act at once';
const getEditor = (page) => page.getByRole('textbox', { name: 'Text' });

test('marks the ten starter drafts as model-written', async ({ page }) => {
  await openSection(page, 'Articles');
  await expect(page.getByText('Model-written, awaiting review')).toHaveCount(10);
});

test('unpublishes an article', async ({ page, clinic, patient }) => {
  const [article] = await clinic.staff.listItems('/articles');
  await clinic.staff.put(`/articles/${article.id}/published`, { published: true });
  await openSection(page, 'Articles');
  await getButton(page, `Unpublish ${article.title}`).click();
  await expect.poll(() => patient.listItems('/articles')).toEqual([]);
});

test.describe('a starter draft', () => {
  test.beforeEach(async ({ page }) => {
    await openSection(page, 'Articles');
    await page.getByRole('link', { name: STARTER_TITLE }).click();
    await getEditor(page).waitFor();
  });

  test('is published once its review is confirmed', async ({ page, patient }) => {
    await getButton(page, 'Publish').click();
    await pressDialogButton(page, 'Reviewed, publish it');
    await expect
      .poll(() => patient.listItems('/articles'))
      .toMatchObject([{ title: STARTER_TITLE }]);
  });

  test('is left without a question when unchanged', async ({ page }) => {
    await getEditor(page).click();
    await page.getByRole('link', { name: 'Cancel' }).click();
    await expect(page).toHaveURL(/\/articles$/);
  });

  test("asks before overwriting a colleague's edit", async ({ page, clinic }) => {
    const articleId = page.url().split('/').at(-1);
    await clinic.staff.put(`/articles/${articleId}`, {
      title: 'Edited',
      category: 'Safety',
      bodyHtml: '<p>New</p>',
    });
    await expect(page.getByText('Someone else has saved')).toBeVisible();
    await getButton(page, 'Save draft').click();
    await expect(page.getByRole('dialog')).toHaveAccessibleName('Replace the other version?');
  });

  test('can be deleted', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await pressDialogButton(page, 'Delete');
    await expect(page.getByRole('rowheader')).toHaveCount(9);
  });
});

test.describe('a new article', () => {
  test.beforeEach(async ({ page }) => {
    await openConsolePath(page, 'articles/new');
    await fillFields(page, { Title: 'Travelling', Category: 'Daily life' });
    await getEditor(page).click();
  });

  test('is formatted, previewed and published without HTML', async ({ page, patient }) => {
    await getButton(page, 'Heading').click();
    await page.keyboard.type('Packing\n');
    await getButton(page, 'Bold').click();
    await page.keyboard.type('Spare bags');
    await expect(page.getByRole('region', { name: 'Preview' }).getByRole('heading')).toHaveText(
      'Packing'
    );
    await getButton(page, 'Publish').click();
    await expect
      .poll(() => patient.listItems('/articles'))
      .toMatchObject([
        {
          title: 'Travelling',
          category: 'Daily life',
          bodyHtml: '<h2>Packing</h2><p><strong>Spare bags</strong></p>',
        },
      ]);
  });

  test('links a typed web address', async ({ page }) => {
    await getButton(page, 'Link').click();
    await fillFields(page, { Address: 'example.org/travel' });
    await pressDialogButton(page, 'Apply');
    await expect(getEditor(page).locator('a')).toHaveAttribute(
      'href',
      'https://example.org/travel'
    );
  });

  test('stays hidden from patients as a draft', async ({ page, patient }) => {
    await page.keyboard.type('Plan ahead');
    await getButton(page, 'Save draft').click();
    await expect(page.getByRole('row', { name: 'Travelling' })).toContainText('Draft');
    expect(await patient.listItems('/articles')).toEqual([]);
  });

  test('needs text', async ({ page }) => {
    await getButton(page, 'Publish').click();
    await expect(getEditor(page)).toHaveAccessibleDescription('This is required.');
  });

  test('is stored once when publishing is retried', async ({ page }) => {
    await page.keyboard.type('Plan ahead');
    await page.route('**/published', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Publish').click();
    await expect(page.getByText(UNREACHABLE_MESSAGE)).toBeVisible();
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('row', { name: 'Travelling' })).toHaveText([/Published/]);
  });
});
