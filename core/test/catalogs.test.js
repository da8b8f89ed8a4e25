import { findLanguage, sharedCatalogs } from '@cleartide/core';
import { deliveryCatalogs } from '../../server/src/delivery/messages';
import { listCatalogEntries } from '../../test/support/catalogs';

test('listCatalogEntries lists nested keys with their placeholders', () => {
  const catalog = { range: { text: '{{min}} to {{max}}' }, ok: 'OK' };
  expect(listCatalogEntries(catalog)).toEqual(['ok', 'range.text {{max}} {{min}}']);
});

describe.each([
  ['shared', sharedCatalogs],
  ['e-mail and SMS', deliveryCatalogs],
])('the %s catalog', (_name, catalogs) => {
  test.each(['es', 'zh'])('has the same keys and placeholders in %s as in English', (language) => {
    expect(listCatalogEntries(catalogs[language])).toEqual(listCatalogEntries(catalogs.en));
  });
});

test.each([
  ['en-GB', 'en'],
  ['es_MX', 'es'],
  ['zh-Hans-CN', 'zh'],
  ['ES,en;q=0.8', 'es'],
  ['est', undefined],
  ['', undefined],
])('the language of the tag %j is %s', (languageTag, expected) => {
  expect(findLanguage(languageTag)).toBe(expected);
});
