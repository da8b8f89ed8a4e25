import type { Medication, PlannedExchange } from '@cleartide/core';
import { formatInZone } from '../../../patients/timeZones';
import { attachToNext, createGap, layoutHeading, layoutParagraph, type Block } from '../blocks';
import { layoutTable } from '../table';
import { TEXT_STYLES } from '../theme';
import type { SectionContext } from './sectionContext';

const PART_GAP = 8;

function* layoutLabelledText({ document }: SectionContext, label: string, text: string | null) {
  if (!text) return;
  yield createGap(PART_GAP);
  yield* attachToNext(layoutParagraph(document, label, TEXT_STYLES.columnTitle));
  yield* layoutParagraph(document, text);
}

function* layoutExchanges({ document, formatter }: SectionContext, exchanges: PlannedExchange[]) {
  if (exchanges.length === 0) return;
  const columns = [
    { title: formatter.translateReport('column.time'), width: 21 },
    { title: formatter.translateReport('column.bag'), width: 33 },
    { title: formatter.translateReport('column.fill'), width: 46 },
  ];
  yield createGap(PART_GAP);
  yield* layoutTable(document, columns, exchanges, ({ time, strengthPct, fillMl }) => [
    formatter.formatClockTime(time),
    formatter.formatBag(strengthPct),
    `${fillMl} mL`,
  ]);
}

function* layoutMedications({ document, formatter }: SectionContext, medications: Medication[]) {
  if (medications.length === 0) return;
  const columns = [
    { title: formatter.translateReport('column.medication'), width: 36 },
    { title: formatter.translateReport('column.dose'), width: 18 },
    { title: formatter.translateReport('column.frequency'), width: 30 },
    { title: formatter.translateReport('column.route'), width: 16 },
  ];
  yield createGap(PART_GAP);
  yield* layoutTable(
    document,
    columns,
    medications,
    ({ name, genericName, dose, frequency, route }) => {
      const hasOtherName = genericName && genericName.toLowerCase() !== name.toLowerCase();
      return [hasOtherName ? `${name} (${genericName})` : name, dose, frequency, route ?? ''];
    }
  );
}

export function* layoutPrescription(context: SectionContext): Generator<Block> {
  const { document, prescription } = context;
  const { translateReport, formatDate } = context.formatter;
  yield* layoutHeading(document, translateReport('prescription.title'));
  if (!prescription) {
    yield* layoutParagraph(document, translateReport('prescription.empty'), TEXT_STYLES.mutedBody);
    return;
  }
  const publishedAt = formatInZone(context.profile.timeZone, Date.parse(prescription.publishedAt));
  const byline = `${prescription.authorName} · ${formatDate(publishedAt)}`;
  yield* attachToNext(layoutParagraph(document, byline, TEXT_STYLES.caption));
  yield* layoutLabelledText(context, translateReport('prescription.regimen'), prescription.regimen);
  yield* layoutExchanges(context, prescription.exchanges);
  yield* layoutMedications(context, prescription.medications);
  yield* layoutLabelledText(context, translateReport('column.notes'), prescription.body);
}
