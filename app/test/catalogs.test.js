import { sharedCatalogs } from '@cleartide/core';
import { listCatalogEntries } from '../../test/support/catalogs';
import { en } from '../src/i18n/locales/en';
import { es } from '../src/i18n/locales/es';
import { zh } from '../src/i18n/locales/zh';

test.each(Object.entries({ es, zh }))(
  'the %s catalog has the keys and placeholders of the English one',
  (_language, catalog) => {
    expect(listCatalogEntries(catalog)).toEqual(listCatalogEntries(en));
  }
);

test("no top-level key of the app's catalog replaces one of core's", () => {
  expect(Object.keys(en).filter((key) => key in sharedCatalogs.en)).toEqual([]);
});
