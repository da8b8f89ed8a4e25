import { LineBreaker } from 'linebreak';
import { splitFontRuns } from './fonts';
import type { TextStyle } from './theme';

export type PdfDocument = PDFKit.PDFDocument;
export type Alignment = keyof typeof ALIGNMENT_OFFSETS;

/** The fraction of a line's width that lies left of its anchor. */
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };
/** Noto Sans's cap height, as a fraction of the font size. */
const CAP_HEIGHT = 0.714;

const graphemeSegmenter = new Intl.Segmenter();

function measureRuns(document: PdfDocument, line: string, style: TextStyle) {
  let width = 0;
  const runs = splitFontRuns(line, style.weight).map(({ text, font }) => {
    const offset = width;
    width += document.font(font, style.size).widthOfString(text);
    return { text, font, offset };
  });
  return { runs, width };
}

export function measureText(document: PdfDocument, line: string, style: TextStyle): number {
  return measureRuns(document, line, style).width;
}

/** Draws one line. `x` is its left edge, centre or right edge, according to `align`. */
export function drawText(
  document: PdfDocument,
  line: string,
  style: TextStyle,
  { x, top, align = 'left' }: { x: number; top: number; align?: Alignment }
): void {
  const baseline = top + (style.lineHeight + style.size * CAP_HEIGHT) / 2;
  const { runs, width } = measureRuns(document, line, style);
  const left = x - width * ALIGNMENT_OFFSETS[align];
  for (const { text, font, offset } of runs) {
    document.font(font, style.size).fillColor(style.color);
    document.text(text, left + offset, baseline, { lineBreak: false, baseline: 'alphabetic' });
  }
}

/** Splits at Unicode's line-break opportunities, and within a word that is wider than a line. */
function* splitSegments(paragraph: string, fitsLine: (text: string) => boolean) {
  for (const { substring: word } of new LineBreaker(paragraph)) {
    if (fitsLine(word)) yield word;
    else yield* Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
  }
}

/** Breaks `text` into lines of at most `width`, keeping its own line breaks. */
export function wrapText(
  document: PdfDocument,
  text: string,
  style: TextStyle,
  width: number
): string[] {
  const fitsLine = (segment: string, usedWidth = 0) =>
    usedWidth + measureText(document, segment.trimEnd(), style) <= width;

  function wrapParagraph(paragraph: string): string[] {
    if (fitsLine(paragraph)) return [paragraph];
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const segment of splitSegments(paragraph, fitsLine)) {
      if (line && !fitsLine(segment, lineWidth)) {
        lines.push(line.trimEnd());
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += measureText(document, segment, style);
    }
    return [...lines, line];
  }

  // Tabs and other control characters have no glyph.
  return text
    .normalize()
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(/\p{Cc}/gu, ' ')));
}
