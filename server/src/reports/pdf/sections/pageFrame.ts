import { createGap, drawHairline, layoutParagraph, type Block } from '../blocks';
import { drawText, wrapText } from '../text';
import { CONTENT_WIDTH, PAGE, TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

export const FOOTER_TOP = PAGE.height - PAGE.margin - TEXT_STYLES.caption.lineHeight;

const LEFT_ANCHOR = { x: PAGE.margin };
const RIGHT_ANCHOR = { x: PAGE.width - PAGE.margin, align: 'right' } as const;
const { body, brand, caption, subheading, title } = TEXT_STYLES;

function layoutPatientDetails({ document, profile, formatter }: SectionContext): Block {
  const { translate, translateReport, formatDate, formatMeasurement } = formatter;
  const details: [label: string, value: string, widthFraction: number][] = [
    [translateReport('patient.birthDate'), formatDate(profile.birthDate), 0.16],
    [translateReport('patient.sex'), translate(`sex.${profile.sex}`), 0.1],
    [translateReport('patient.modality'), profile.modality, 0.11],
    [translateReport('patient.dialysisStart'), formatDate(profile.dialysisStart), 0.16],
    [translate('dryWeight.label'), formatMeasurement('weight', profile.dryWeightKg), 0.12],
    [translateReport('patient.clinic'), `${profile.clinicName}\n${profile.clinicPhone}`, 0.35],
  ];
  const columns = details.map(([label, value, widthFraction]) => {
    const width = widthFraction * CONTENT_WIDTH;
    return { label, width, lines: wrapText(document, value, body, width) };
  });
  const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
  const height = caption.lineHeight + lineCount * body.lineHeight + 5;

  return {
    height,
    draw(top) {
      let x = PAGE.margin;
      for (const { label, width, lines } of columns) {
        drawText(document, label, caption, { x, top });
        lines.forEach((line, index) =>
          drawText(document, line, body, {
            x,
            top: top + caption.lineHeight + index * body.lineHeight,
          })
        );
        x += width;
      }
      drawHairline(document, top + height);
    },
  };
}

export function layoutTitleHeader(context: SectionContext): Block[] {
  const { document, profile, range, formatter } = context;
  function drawTitleLine(top: number) {
    const reportTitle = `Cleartide · ${formatter.translateReport('title')}`;
    drawText(document, reportTitle, brand, { ...LEFT_ANCHOR, top });
    drawText(document, formatter.formatPeriod(range), subheading, { ...RIGHT_ANCHOR, top });
  }
  return [
    { height: brand.lineHeight + 4, draw: drawTitleLine },
    ...layoutParagraph(document, profile.displayName, title),
    createGap(6),
    layoutPatientDetails(context),
  ];
}

/** Identifies the patient on every later page, since printed pages get separated. */
export function layoutRunningHeader({ document, profile, range, formatter }: SectionContext) {
  const birthDate = formatter.translateReport('labelledValue', {
    label: formatter.translateReport('patient.birthDate'),
    value: formatter.formatDate(profile.birthDate),
  });
  const text = [profile.displayName, birthDate, formatter.formatPeriod(range)].join('  ·  ');
  return [...layoutParagraph(document, text, caption), createGap(10)];
}

export function drawFooter(
  { document, createdAt, formatter }: SectionContext,
  pageNumber: number,
  pageCount: number
) {
  const { translateReport, formatDateTime } = formatter;
  const origin = translateReport('footer', { createdAt: formatDateTime(createdAt) });
  const position = translateReport('pageNumber', { pageNumber, pageCount });
  drawText(document, `Cleartide · ${origin}`, caption, { ...LEFT_ANCHOR, top: FOOTER_TOP });
  drawText(document, position, caption, { ...RIGHT_ANCHOR, top: FOOTER_TOP });
}
