import BigNumber from 'bignumber.js';

export const LAB_TESTS = [
  'potassium',
  'sodium',
  'phosphorus',
  'calcium',
  'albumin',
  'hemoglobin',
  'creatinine',
  'urea',
  'pth',
  'ktv',
] as const;

export type LabTest = (typeof LAB_TESTS)[number];

interface LabDefinition {
  baseUnit: string;
  /** Every other accepted unit, with its factor to `baseUnit`. */
  factors: Record<string, string>;
  /** Values outside this range, in `baseUnit`, are more often typing errors than results. */
  plausibleRange: [number, number];
  /** Other names of the test, in lower case and without accents, spaces or punctuation. */
  aliases: string[];
}

export const LAB_DEFINITIONS: Record<LabTest, LabDefinition> = {
  potassium: {
    baseUnit: 'mmol/L',
    factors: { 'mEq/L': '1' },
    plausibleRange: [2, 8],
    aliases: ['k', 'kalium', 'potasio', '钾'],
  },
  sodium: {
    baseUnit: 'mmol/L',
    factors: { 'mEq/L': '1' },
    plausibleRange: [110, 165],
    aliases: ['na', 'natrium', 'sodio', '钠'],
  },
  phosphorus: {
    baseUnit: 'mmol/L',
    factors: { 'mg/dL': '0.3229' },
    plausibleRange: [0.4, 3.8],
    aliases: ['p', 'phos', 'phosphate', 'phosphorous', 'po4', 'fosforo', 'fosfato', '磷', '无机磷'],
  },
  calcium: {
    baseUnit: 'mmol/L',
    factors: { 'mg/dL': '0.2495' },
    plausibleRange: [1.2, 3.8],
    aliases: ['ca', 'ca2', 'calcio', '钙'],
  },
  albumin: {
    baseUnit: 'g/L',
    factors: { 'g/dL': '10' },
    plausibleRange: [10, 60],
    aliases: ['alb', 'albumina', '白蛋白'],
  },
  hemoglobin: {
    baseUnit: 'g/L',
    factors: { 'g/dL': '10', 'mmol/L': '16.11' },
    plausibleRange: [40, 200],
    aliases: ['hb', 'hgb', 'haemoglobin', 'hemoglobina', '血红蛋白', '血色素'],
  },
  creatinine: {
    baseUnit: 'µmol/L',
    factors: { 'mg/dL': '88.4' },
    plausibleRange: [60, 2500],
    aliases: ['cr', 'scr', 'crea', 'creat', 'creatinina', '肌酐'],
  },
  urea: {
    baseUnit: 'mmol/L',
    factors: { 'mg/dL (BUN)': '0.357', 'mg/dL (urea)': '0.1665' },
    plausibleRange: [2, 55],
    aliases: ['bun', 'ureanitrogen', 'nitrogenoureico', '尿素', '尿素氮'],
  },
  pth: {
    baseUnit: 'pg/mL',
    factors: { 'ng/L': '1', 'pmol/L': '9.425' },
    plausibleRange: [3, 4000],
    aliases: ['ipth', 'intactpth', 'parathyroidhormone', 'paratohormona', '甲状旁腺激素'],
  },
  ktv: {
    baseUnit: 'per week',
    factors: {},
    plausibleRange: [0.5, 5],
    aliases: ['weeklyktv', 'ktvweekly', 'ktvurea', 'ktvsemanal'],
  },
};

/** Words that leave a test the same: the blood specimen, "level" and the like, in each language. */
const QUALIFIER_PATTERN =
  /\b(serum|plasma|blood|total|levels?|in|seric[oa]|suero|sangre|nivel|en|de)\b|^[spb]-(?=\w)|血清|血浆|^血(?![红色])|离子$/g;
const UNIT_PATTERN = /\b(meq|[mpu]mol|[mnp]?g)\/[dm]?l\b/g;

function splitTestName(name: string): string[] {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replaceAll('μ', 'u')
    .replace(UNIT_PATTERN, ' ')
    .replace(QUALIFIER_PATTERN, ' ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns whether `words` consists of nothing but `aliases`, each spanning one or more words. */
function consistsOfAliases(words: string[], aliases: string[]): boolean {
  return words.some(
    (_, index) =>
      aliases.includes(words.slice(0, index + 1).join('')) &&
      (index === words.length - 1 || consistsOfAliases(words.slice(index + 1), aliases))
  );
}

/**
 * Returns the listed test that `name` denotes, such as "K", "Haemoglobin" or "Potassium (K+)".
 * Every word must agree: "Potassium (urine)" is another test than serum potassium.
 */
export function findLabTest(name: string): LabTest | undefined {
  if (isLabTest(name)) return name;
  const words = splitTestName(name);
  return LAB_TESTS.find((test) =>
    consistsOfAliases(words, [test, ...LAB_DEFINITIONS[test].aliases])
  );
}

export function isLabTest(name: string): name is LabTest {
  return LAB_TESTS.some((test) => test === name);
}

export function listLabUnits(test: LabTest): string[] {
  const { baseUnit, factors } = LAB_DEFINITIONS[test];
  return [baseUnit, ...Object.keys(factors)];
}

function normalizeUnit(unit: string): string {
  return unit.normalize('NFKC').toLowerCase().replaceAll('μ', 'u').replace(/\s/g, '');
}

/** Returns the listed spelling of `unit`: "umol/l" is "µmol/L". */
export function findLabUnit(test: LabTest, unit: string): string | undefined {
  return listLabUnits(test).find((listedUnit) => normalizeUnit(listedUnit) === normalizeUnit(unit));
}

function getUnitFactor(test: LabTest, unit: string): string {
  const { baseUnit, factors } = LAB_DEFINITIONS[test];
  const factor = unit === baseUnit ? '1' : factors[unit];
  if (factor === undefined) throw new Error(`No conversion factor for test=${test} unit=${unit}`);
  return factor;
}

export function convertLabValue(
  test: LabTest,
  value: number,
  fromUnit: string,
  toUnit = LAB_DEFINITIONS[test].baseUnit
): number {
  return new BigNumber(value)
    .times(getUnitFactor(test, fromUnit))
    .div(getUnitFactor(test, toUnit))
    .toNumber();
}
