/** Returns one sorted "key {{placeholder}} ..." string per message of a nested catalog. */
export function listCatalogEntries(catalog, keyPrefix = '') {
  return Object.entries(catalog)
    .flatMap(([key, message]) => {
      if (typeof message !== 'string') return listCatalogEntries(message, `${keyPrefix}${key}.`);
      const placeholders = [...new Set(message.match(/\{\{.+?\}\}/g))].sort();
      return [keyPrefix + key, ...placeholders].join(' ');
    })
    .sort();
}
