import { buffer as readBuffer } from 'node:stream/consumers';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { RECORD_KINDS } from '@cleartide/core';
import PDFDocument from 'pdfkit';
import type { ReportData } from '../reportData';
import type { ReportFormatter } from '../reportFormatter';
import { keepTogether, layoutHeading, layoutParagraph, type Block } from './blocks';
import { paginateBlocks } from './pagination';
import { layoutCharts } from './sections/charts';
import { layoutDays } from './sections/days';
import { layoutAlerts, layoutLabs, layoutNotes } from './sections/lists';
import {
  drawFooter,
  FOOTER_TOP,
  layoutRunningHeader,
  layoutTitleHeader,
} from './sections/pageFrame';
import { layoutPrescription } from './sections/prescription';
import type { SectionContext } from './sections/sectionContext';
import { layoutSummary } from './sections/summary';
import { PAGE, TEXT_STYLES } from './theme';

const FOOTER_GAP = 10;

function* layoutReport(context: SectionContext): Generator<Block> {
  const { document, records } = context;
  const { translateReport } = context.formatter;
  yield* layoutTitleHeader(context);
  yield* layoutHeading(document, translateReport('summary.title'));
  if (RECORD_KINDS.some((kind) => records[kind].length > 0)) {
    yield* layoutSummary(context);
    yield* layoutCharts(context);
    yield* layoutDays(context);
    yield* layoutNotes(context);
    yield* layoutLabs(context);
  } else {
    yield* layoutParagraph(document, translateReport('summary.empty'), TEXT_STYLES.mutedBody);
  }
  yield* layoutAlerts(context);
  yield* keepTogether([...layoutPrescription(context)]);
}

/**
 * Lays out every page before drawing any, because each footer shows the page count. The event loop
 * runs between blocks, since this process also delivers alerts.
 */
export async function renderReportPdf(
  data: ReportData,
  formatter: ReportFormatter
): Promise<Buffer> {
  const title = `${formatter.translateReport('title')} · ${formatter.formatPeriod(data.range)}`;
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    pdfVersion: '1.4',
    lang: formatter.language,
    displayTitle: true,
    info: { Title: title, Creator: 'Cleartide' },
  });
  const context = { ...data, document, formatter };
  const pages = await paginateBlocks(
    layoutReport(context),
    layoutRunningHeader(context),
    FOOTER_TOP - FOOTER_GAP - PAGE.margin
  );

  for (const [pageIndex, blocks] of pages.entries()) {
    document.addPage();
    let top = PAGE.margin;
    for (const { draw, height } of blocks) {
      draw?.(top);
      top += height;
      await yieldToEventLoop();
    }
    drawFooter(context, pageIndex + 1, pages.length);
  }
  document.end();
  return readBuffer(document);
}
