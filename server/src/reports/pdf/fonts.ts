import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import type { TextStyle } from './theme';

const require = createRequire(import.meta.url);

/**
 * Returns a function that parses a font on first use and keeps it for later reports. Given a path,
 * pdfkit would parse it again for each one, which takes longer than the rest of a month's report.
 */
function createFontLoader(path: string) {
  let font: ReturnType<typeof parseFont> | undefined;
  return () => {
    font ??= parseFont(readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)));
    // pdfkit accepts a fontkit font, but @types/pdfkit does not declare that yet.
    return font as unknown as PDFKit.Mixins.PDFFontSource;
  };
}

// Noto Sans SC has Latin letters too, but it lacks ł, š and ğ, and its apostrophe is full-width.
const LATIN_LOADERS = {
  regular: createFontLoader('noto-sans/400Regular/NotoSans_400Regular'),
  bold: createFontLoader('noto-sans/600SemiBold/NotoSans_600SemiBold'),
};
const CHINESE_LOADERS = {
  regular: createFontLoader('noto-sans-sc/400Regular/NotoSansSC_400Regular'),
  bold: createFontLoader('noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold'),
};
const loadEmojiFont = createFontLoader('noto-emoji/400Regular/NotoEmoji_400Regular');

/** Latin, Greek and Cyrillic letters, punctuation, superscripts, currency signs and the minus. */
const LATIN_PATTERN = String.raw`[\u0020-\u052f\u1e00-\u20bf\u2212]`;
/** Includes symbols such as ✔ and ❤, which some keyboards send without a variation selector. */
const EMOJI_PATTERN = String.raw`\p{Emoji}\ufe0f\u20e3?|\p{Emoji_Presentation}|(?=\p{Emoji})[\u2600-\u27bf]`;
const RUN_PATTERN = new RegExp(
  [
    String.raw`(?<emoji>(?:(?:${EMOJI_PATTERN})\u200d?)+)`,
    String.raw`(?<latin>(?:${LATIN_PATTERN}(?!\ufe0f))+)`,
    `.(?:(?!${LATIN_PATTERN}|${EMOJI_PATTERN}).)*`,
  ].join('|'),
  'gu'
);

/** Splits one line by font, because pdfkit does not substitute a font for a missing glyph. */
export function splitFontRuns(line: string, weight: TextStyle['weight']) {
  return Array.from(line.matchAll(RUN_PATTERN), ({ 0: text, groups }) => {
    if (groups?.emoji) return { text, font: loadEmojiFont() };
    return { text, font: (groups?.latin ? LATIN_LOADERS : CHINESE_LOADERS)[weight]() };
  });
}
