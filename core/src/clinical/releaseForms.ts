const RELEASE_FORMS = ['extended', 'delayed', 'immediate'] as const;

export type ReleaseForm = (typeof RELEASE_FORMS)[number];

const PHRASE_PATTERNS: Record<ReleaseForm, RegExp> = {
  extended: /\b(extended|sustained|controlled|prolonged|modified|slow)[\s\p{Pd}]+release\b/iu,
  delayed: /\b(delayed[\s\p{Pd}]+release|enteric[\s\p{Pd}]+coated|gastro[\s\p{Pd}]+resistant)\b/iu,
  immediate: /\bimmediate[\s\p{Pd}]+release\b/iu,
};

const ABBREVIATION_PATTERNS: Record<ReleaseForm, RegExp> = {
  extended: /\b(er|xr|xl|sr|cr|cd|la|mr)\b/i,
  delayed: /\b(dr|ec)\b/i,
  immediate: /\bir\b/i,
};

/** Finds the form that a label's prose spells out. There, "Dr" and "LA" are not release forms. */
export function findReleaseFormInProse(prose: string): ReleaseForm | undefined {
  return RELEASE_FORMS.find((form) => PHRASE_PATTERNS[form].test(prose));
}

export function findReleaseFormInName(name: string): ReleaseForm | undefined {
  return (
    findReleaseFormInProse(name) ??
    RELEASE_FORMS.find((form) => ABBREVIATION_PATTERNS[form].test(name))
  );
}

export function removeReleaseForm(name: string): string {
  const patterns = [...Object.values(PHRASE_PATTERNS), ...Object.values(ABBREVIATION_PATTERNS)];
  return patterns.reduce((text, pattern) => text.replace(pattern, ' '), name);
}
