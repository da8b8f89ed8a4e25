const INJECTION_ROUTES = ['INTRAVENOUS', 'INTRAMUSCULAR', 'SUBCUTANEOUS'];
const INHALATION_ROUTE = 'RESPIRATORY (INHALATION)';
const BODY_SITE_ROUTES = ['OPHTHALMIC', 'AURICULAR (OTIC)', 'NASAL', 'RECTAL', 'VAGINAL'];

/** Expands entries of space-separated words into a map with one key for each word. */
function indexByWord<Value>(entries: Record<string, Value>): Map<string, Value> {
  return new Map(
    Object.entries(entries).flatMap(([words, value]) =>
      words.split(' ').map((word) => [word, value] as const)
    )
  );
}

/** openFDA's route for each word that prescribers use. */
const ROUTE_BY_WORD = indexByWord({
  'oral orally mouth po': 'ORAL',
  'sublingual sublingually sl': 'SUBLINGUAL',
  'intravenous intravenously iv': 'INTRAVENOUS',
  'intramuscular intramuscularly im': 'INTRAMUSCULAR',
  'subcutaneous subcutaneously subcut subq sc sq': 'SUBCUTANEOUS',
  'intraperitoneal intraperitoneally ip': 'INTRAPERITONEAL',
  'topical topically cutaneous skin exit': 'TOPICAL',
  transdermal: 'TRANSDERMAL',
  'ophthalmic eye eyes': 'OPHTHALMIC',
  'auricular otic ear ears': 'AURICULAR (OTIC)',
  'nasal nasally intranasal nose nostril': 'NASAL',
  'respiratory inhalation inhaled nebulized nebulised': INHALATION_ROUTE,
  'rectal rectally pr': 'RECTAL',
  'vaginal vaginally pv': 'VAGINAL',
});

/** A dosage form alone means its `implied` routes. It has an `allowed` route only when that is named. */
const DOSAGE_FORM_BY_WORD = indexByWord<{ implied: string[]; allowed?: string[] }>({
  'tablet tablets tab tabs capsule capsules cap caps syrup': {
    implied: ['ORAL'],
    allowed: ['SUBLINGUAL', 'VAGINAL'],
  },
  'cream ointment gel lotion': {
    implied: ['TOPICAL'],
    allowed: [...BODY_SITE_ROUTES, 'TRANSDERMAL'],
  },
  'injection injections injectable inject inj': { implied: INJECTION_ROUTES },
  infusion: { implied: ['INTRAVENOUS'], allowed: ['SUBCUTANEOUS'] },
  'patch patches': { implied: ['TRANSDERMAL'] },
  inhaler: { implied: [INHALATION_ROUTE] },
  'suppository suppositories enema': { implied: ['RECTAL'], allowed: ['VAGINAL'] },
  'drop drops spray': {
    implied: [],
    allowed: [...BODY_SITE_ROUTES, 'ORAL', 'SUBLINGUAL', 'TOPICAL'],
  },
});

const FILLER_WORD_PATTERN =
  /^(apply|both|by|each|for|in|into|on|per|site|solution|the|to|use|via)$/;

function splitWords(text: string): string[] {
  const normalized = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\b([a-z])[./]([a-z])\b/g, '$1$2')
    .replace(/\bsub-/g, 'sub')
    .replace('under the skin', 'subcutaneous')
    .replace('under the tongue', 'sublingual');
  return normalized.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns whether a lower-case word names a route or a dosage form. */
export function isRouteWord(word: string): boolean {
  return ROUTE_BY_WORD.has(word) || DOSAGE_FORM_BY_WORD.has(word);
}

/**
 * Returns the openFDA routes that a prescription's `name` and `route` allow, or `undefined` when
 * neither says. The list is empty when they contradict each other.
 */
export function findPrescribedRoutes(name: string, route: string | null): string[] | undefined {
  const routeWords = splitWords(route ?? '').filter((word) => !FILLER_WORD_PATTERN.test(word));
  // An unknown word could reverse the meaning, so such text matches only a route of that exact name.
  if (route && (routeWords.length === 0 || !routeWords.every(isRouteWord)))
    return [route.toUpperCase()];

  const words = [...splitWords(name), ...routeWords];
  const namedRoutes = [...new Set(words.flatMap((word) => ROUTE_BY_WORD.get(word) ?? []))];
  const forms = words.flatMap((word) => DOSAGE_FORM_BY_WORD.get(word) ?? []);
  if (namedRoutes.length > 1) return [];

  const routes = namedRoutes.length > 0 ? namedRoutes : forms[0]?.implied;
  return routes?.filter((candidate) =>
    forms.every(({ implied, allowed = [] }) => [...implied, ...allowed].includes(candidate))
  );
}
