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

export interface StyledText {
  text: string;
  style: TextStyle;
}

/** Plain text, or styled texts that each start a line. */
export type Cell = string | StyledText[];

/** A flagged value is bold as well as red, so that it also stands out in black and white. */
export function styleValue(text: string, isFlagged = false): StyledText {
  return { text, style: isFlagged ? TEXT_STYLES.flaggedCell : TEXT_STYLES.cell };
}

export function styleDetail(text: string): StyledText {
  return { text, style: TEXT_STYLES.mutedCell };
}

function positionColumns(columns: Omit<Column, 'title'>[]) {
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
    const cell = row[columnIndex] ?? [];
    const lines = (typeof cell === 'string' ? [styleValue(cell)] : cell).flatMap(
      ({ text, style }) =>
        wrapText(document, text, style, textWidth).map((line) => ({ text: line, style }))
    );
    return { x, align, lines };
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
        for (const { x, align, lines } of cells) {
          const line = lines[lineIndex];
          if (line) drawText(document, line.text, line.style, { x, top: top + paddingTop, align });
        }
        if (isLastLine) drawHairline(document, top + height);
      },
    };
  });
}

/**
 * Lays out a table whose cells wrap and whose header is repeated on each page. A row of one cell
 * spans every column.
 */
export function* layoutTable<Item>(
  document: PdfDocument,
  columns: Column[],
  items: readonly Item[],
  buildRow: (item: Item) => Cell[],
  totalRow?: Cell[]
): Generator<Block> {
  const positions = positionColumns(columns);
  const titles = columns.map(({ title }) => [{ text: title, style: TEXT_STYLES.columnTitle }]);
  const titleLines = layoutRow(document, positions, titles);
  const drawBackground = (top: number) =>
    document
      .fillColor(COLORS.panel)
      .rect(PAGE.margin, top, CONTENT_WIDTH, sumHeights(titleLines))
      .fill();
  const header = attachToNext([{ height: 0, draw: drawBackground }, ...titleLines]);

  yield* header;
  for (const item of items) {
    const row = buildRow(item);
    const rowPositions = row.length === 1 ? positionColumns([{ width: 1 }]) : positions;
    yield* layoutRow(document, rowPositions, row, header);
  }
  if (totalRow) yield* layoutRow(document, positions, totalRow, header);
}
