import { createRequire } from 'node:module';
import type { TextStyle } from './theme';

const require = createRequire(import.meta.url);
const resolveFont = (path: string) => require.resolve(`@expo-google-fonts/${path}.ttf`);

// Noto Sans SC has Latin letters too, but it lacks ł, š and ğ, and its apostrophe is full-width.
const LATIN_FONTS = {
  regular: resolveFont('noto-sans/400Regular/NotoSans_400Regular'),
  bold: resolveFont('noto-sans/600SemiBold/NotoSans_600SemiBold'),
};
const CHINESE_FONTS = {
  regular: resolveFont('noto-sans-sc/400Regular/NotoSansSC_400Regular'),
  bold: resolveFont('noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold'),
};
const EMOJI_FONT = resolveFont('noto-emoji/400Regular/NotoEmoji_400Regular');

/** Latin, Greek and Cyrillic letters, punctuation, superscripts, currency signs and the minus. */
const LATIN_PATTERN = String.raw`[\u0020-\u052f\u1e00-\u20bf\u2212]`;
const EMOJI_PATTERN = String.raw`\p{Emoji}\ufe0f\u20e3?|\p{Emoji_Presentation}`;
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
    if (groups?.emoji) return { text, fontPath: EMOJI_FONT };
    return { text, fontPath: (groups?.latin ? LATIN_FONTS : CHINESE_FONTS)[weight] };
  });
}
