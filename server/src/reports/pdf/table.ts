import { attachToNext, drawHairline, sumHeights, type Block } from './blocks';
import { drawText, wrapText, type PdfDocument } from './text';
import { COLORS, CONTENT_WIDTH, PAGE, TEXT_STYLES, type TextStyle } from './theme';

const CELL_PADDING = { x: 3, y: 2.5 };
/** A row of more lines than this may continue on the next page. */
const MAX_UNSPLIT_LINE_COUNT = 8;

export interface Column {
  title: string;
  /** Relative to the other columns. The table fills the page's width. */
  width: number;
  align?: 'right';
}

export type Cell = string | { text: string; style: TextStyle };

/** A flagged cell is bold as well as red, so that it also stands out in black and white. */
export function createCell(lines: string[], isFlagged = false) {
  return { text: lines.join('\n'), style: isFlagged ? TEXT_STYLES.flaggedCell : TEXT_STYLES.cell };
}

function positionColumns(columns: Column[]) {
  const scale = CONTENT_WIDTH / columns.reduce((sum, { width }) => sum + width, 0);
  let right = PAGE.margin;
  return columns.map(({ width, align }) => {
    right += width * scale;
    const textWidth = width * scale - 2 * CELL_PADDING.x;
    return { align, textWidth, x: right - CELL_PADDING.x - (align === 'right' ? 0 : textWidth) };
  });
}

/** Returns one block for each line of the row's tallest cell. */
function layoutRow(
  document: PdfDocument,
  positions: ReturnType<typeof positionColumns>,
  row: Cell[],
  repeatedHeader?: Block[]
): Block[] {
  const cells = positions.map(({ x, align, textWidth }, columnIndex) => {
    const cell = row[columnIndex] ?? '';
    const { text, style } =
      typeof cell === 'string' ? { text: cell, style: TEXT_STYLES.cell } : cell;
    return { x, align, style, lines: wrapText(document, text, style, textWidth) };
  });
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));

  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const isLastLine = lineIndex === lineCount - 1;
    const paddingTop = lineIndex === 0 ? CELL_PADDING.y : 0;
    const height = paddingTop + TEXT_STYLES.cell.lineHeight + (isLastLine ? CELL_PADDING.y : 0);
    return {
      height,
      repeatedHeader,
      keepWithNext: !isLastLine && lineIndex < MAX_UNSPLIT_LINE_COUNT - 1,
      draw(top) {
        for (const { x, align, style, lines } of cells) {
          const line = lines[lineIndex];
          if (line) drawText(document, line, style, { x, top: top + paddingTop, align });
        }
        if (isLastLine) drawHairline(document, top + height);
      },
    };
  });
}

/** Lays out a table whose cells wrap and whose header is repeated on each page. */
export function* layoutTable<Item>(
  document: PdfDocument,
  columns: Column[],
  items: readonly Item[],
  buildRow: (item: Item) => Cell[],
  totalRow?: Cell[]
): Generator<Block> {
  const positions = positionColumns(columns);
  const titles = columns.map(({ title }) => ({ text: title, style: TEXT_STYLES.columnTitle }));
  const titleLines = layoutRow(document, positions, titles);
  const drawBackground = (top: number) =>
    document
      .fillColor(COLORS.panel)
      .rect(PAGE.margin, top, CONTENT_WIDTH, sumHeights(titleLines))
      .fill();
  const header = attachToNext([{ height: 0, draw: drawBackground }, ...titleLines]);

  yield* header;
  for (const item of items) yield* layoutRow(document, positions, buildRow(item), header);
  if (totalRow) yield* layoutRow(document, positions, totalRow, header);
}
