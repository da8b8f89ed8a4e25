import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  AMINO_ACID_STRENGTH,
  getClockTime,
  getLocalDay,
  getPrintedStrength,
  getRecordTime,
  ICODEXTRIN_STRENGTH,
  VITAL_METRIC_FIELDS,
  VITAL_METRICS,
  type BagStrength,
  type DialysisSession,
  type LabResult,
  type PatientRecord,
  type PatientRecords,
  type VitalRecord,
} from '@cleartide/core';
import { stringify } from 'csv-stringify/sync';
import type { ReportFormatter } from './reportFormatter';
import { escapeSpreadsheetText } from './spreadsheetText';

/** The event loop runs between batches, so that a long period does not delay alerts. */
const BATCH_ROW_COUNT = 200;

/** Cell values by column key. A number is written unquoted, with a decimal point. */
type CsvRow = Record<string, string | number | null>;

function listColumns({ translate, translateReport, getUnit }: ReportFormatter) {
  const vitalHeaders = [...VITAL_METRICS, 'urine' as const].map(
    (measure) => [measure, `${translate(`measure.${measure}`)} (${getUnit(measure)})`] as const
  );
  return Object.entries({
    recordType: translateReport('column.recordType'),
    date: translateReport('column.date'),
    time: translateReport('column.time'),
    utcOffset: translateReport('column.utcOffset'),
    source: translateReport('column.source'),
    solution: translateReport('column.solution'),
    strength: `${translateReport('column.strength')} (%)`,
    fill: `${translateReport('column.fill')} (mL)`,
    drain: `${translateReport('column.drain')} (mL)`,
    uf: `${translateReport('column.uf')} (mL)`,
    effluent: translate('measure.effluent'),
    notes: translateReport('column.notes'),
    ...Object.fromEntries(vitalHeaders),
    test: translateReport('column.test'),
    value: translateReport('column.value'),
    unit: translateReport('column.unit'),
    recordId: translateReport('column.recordId'),
  }).map(([key, header]) => ({ key, header }));
}

function getSolution(strengthPct: BagStrength) {
  if (strengthPct === ICODEXTRIN_STRENGTH) return 'icodextrin';
  return strengthPct === AMINO_ACID_STRENGTH ? 'aminoAcid' : 'glucose';
}

function buildExchangeCells(session: DialysisSession, formatter: ReportFormatter): CsvRow {
  const { translate, translateReport, units } = formatter;
  const { strengthPct, effluent, notes } = session;
  return {
    recordType: translateReport('recordType.exchanges'),
    source: translateReport(`source.${session.source}`),
    solution: strengthPct && translateReport(`solution.${getSolution(strengthPct)}`),
    strength: strengthPct && getPrintedStrength(strengthPct, units.bagLabels),
    fill: session.fillMl,
    drain: session.drainMl,
    uf: session.ufMl,
    effluent: effluent && translate(`effluent.${effluent}`),
    notes: notes && escapeSpreadsheetText(notes),
  };
}

function buildVitalCells(vital: VitalRecord, formatter: ReportFormatter): CsvRow {
  const cells: CsvRow = {
    recordType: formatter.translateReport('recordType.vitals'),
    urine: vital.urineMl,
  };
  for (const metric of VITAL_METRICS) {
    const value = vital[VITAL_METRIC_FIELDS[metric]];
    if (value !== null) cells[metric] = formatter.convertValue(metric, value);
  }
  return cells;
}

function buildLabCells(lab: LabResult, formatter: ReportFormatter): CsvRow {
  return {
    recordType: formatter.translateReport('recordType.labs'),
    test: escapeSpreadsheetText(formatter.formatLabName(lab.test)),
    value: lab.value,
    unit: escapeSpreadsheetText(formatter.formatLabUnit(lab.unit)),
  };
}

function buildRow(record: PatientRecord, formatter: ReportFormatter): CsvRow {
  const time = getRecordTime(record);
  const dayCells = { recordId: record.id, date: getLocalDay(time) };
  if ('sampledOn' in record) return { ...dayCells, ...buildLabCells(record, formatter) };
  return {
    ...dayCells,
    time: getClockTime(time),
    // A bare "+08:00" would be read as a formula.
    utcOffset: `UTC${time.endsWith('Z') ? '+00:00' : time.slice(-6)}`,
    ...('takenAt' in record
      ? buildVitalCells(record, formatter)
      : buildExchangeCells(record, formatter)),
  };
}

/** Writes one row for each record, oldest first. The BOM makes Excel read the file as UTF-8. */
export async function renderRecordsCsv(
  { vitals, exchanges, labs }: PatientRecords,
  formatter: ReportFormatter
): Promise<Buffer> {
  const options = {
    columns: listColumns(formatter),
    record_delimiter: 'windows',
    quoted_string: true,
  };
  // A lab has a date only, which sorts before every clock time of that day.
  const records = [...vitals, ...exchanges, ...labs].sort((first, second) =>
    getRecordTime(first).localeCompare(getRecordTime(second))
  );

  const chunks = [Buffer.from(stringify([], { ...options, header: true, bom: true }))];
  for (let start = 0; start < records.length; start += BATCH_ROW_COUNT) {
    await yieldToEventLoop();
    const rows = records
      .slice(start, start + BATCH_ROW_COUNT)
      .map((record) => buildRow(record, formatter));
    chunks.push(Buffer.from(stringify(rows, options)));
  }
  return Buffer.concat(chunks);
}
