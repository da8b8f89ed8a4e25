import { drawText, wrapText, type PdfDocument } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './theme';

const SECTION_GAP = 14;
/** Moving anything taller to the next page would leave too much of a page empty. */
const MAX_UNSPLIT_HEIGHT = 0.6 * PAGE.height;

/** A full-width part of a page that is never split. */
export interface Block {
  height: number;
  /** Absent for a gap, which is dropped at the top of a page. */
  draw?: (top: number) => void;
  /** The block must be on the same page as the one that follows it. */
  keepWithNext?: boolean;
  /** Drawn above the block when the block starts a page. */
  repeatedHeader?: Block[];
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, { height }) => sum + height, 0);
}

export function createGap(height: number): Block {
  return { height, keepWithNext: true };
}

export function attachToNext(blocks: Block[]): Block[] {
  return blocks.map((block) => ({ ...block, keepWithNext: true }));
}

/** Keeps `blocks` on one page, unless they are too tall for that. */
export function keepTogether(blocks: Block[]): Block[] {
  if (sumHeights(blocks) > MAX_UNSPLIT_HEIGHT) return blocks;
  return [...attachToNext(blocks.slice(0, -1)), ...blocks.slice(-1)];
}

export function drawHairline(
  document: PdfDocument,
  y: number,
  left = PAGE.margin,
  right = PAGE.width - PAGE.margin
) {
  document.lineWidth(0.5).strokeColor(COLORS.hairline);
  document.moveTo(left, y).lineTo(right, y).stroke();
}

/** Returns one block for each line, so that a long text continues on the next page. */
export function layoutParagraph(
  document: PdfDocument,
  text: string,
  style: TextStyle = TEXT_STYLES.body
): Block[] {
  return wrapText(document, text, style, CONTENT_WIDTH).map((line) => ({
    height: style.lineHeight,
    draw: (top) => drawText(document, line, style, { x: PAGE.margin, top }),
  }));
}

/** Lays out a section's heading, which is also an entry in the PDF's outline. */
export function layoutHeading(document: PdfDocument, title: string, caption?: string): Block[] {
  return attachToNext([
    createGap(SECTION_GAP),
    { height: 0, draw: () => document.outline.addItem(title) },
    ...layoutParagraph(document, title, TEXT_STYLES.heading),
    ...(caption ? [...layoutParagraph(document, caption, TEXT_STYLES.caption), createGap(5)] : []),
  ]);
}
