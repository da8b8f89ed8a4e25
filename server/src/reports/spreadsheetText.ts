const MONTH_PREFIXES = 'jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic';

/** Text that a spreadsheet in English, Spanish or Chinese may convert, even when it is quoted. */
const CONVERTIBLE_PATTERNS = [
  // Formulas, numbers, fractions, amounts and error values: "=1+1", "-ve", "007", "1/2", "#N/A".
  /^[^\p{L}¿¡]/u,
  /^(true|false|verdadero|falso)$/i,
  // Dates and times that start with a letter: "May 5", "dic-25", "三月十日", "下午3:00".
  new RegExp(`^(${MONTH_PREFIXES})[a-z]*\\W*\\d[\\W\\d]*([ap]m)?$`, 'i'),
  /^([上下]午|[〇一二三四五六七八九十]+[年月])[\d\s:〇一二三四五六七八九十月日时分秒]+$/,
];

/**
 * Prefixes an apostrophe to user text that a spreadsheet would run or convert. csv-stringify's
 * `escape_formulas` covers formulas only, and would leave "007" to become 7 and "1/2" a date.
 */
export function escapeSpreadsheetText(text: string): string {
  return CONVERTIBLE_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}
