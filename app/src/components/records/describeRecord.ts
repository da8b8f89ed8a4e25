import type { DialysisSession, Formatter, PatientRecord, VitalRecord } from '@cleartide/core';
import type { AppTranslate } from '../../i18n/i18n';

interface RecordValue {
  label: string;
  value: string;
}

const SINGLE_VITALS = [
  ['pulse', 'pulse'],
  ['weight', 'weightKg'],
  ['temperature', 'tempC'],
  ['urine', 'urineMl'],
  ['glucose', 'glucoseMmol'],
] as const;

function listVitalValues(vital: VitalRecord, formatter: Formatter, t: AppTranslate): RecordValue[] {
  const values = SINGLE_VITALS.flatMap(([measure, field]) => {
    const value = vital[field];
    return value === null
      ? []
      : [{ label: t(`measure.${measure}`), value: formatter.formatMeasurement(measure, value) }];
  });
  if (vital.systolic === null && vital.diastolic === null) return values;
  const pressure = `${formatter.formatPressure(vital)} ${formatter.getUnit('systolic')}`;
  return [{ label: t('measure.pressure'), value: pressure }, ...values];
}

function listSessionValues(
  session: DialysisSession,
  formatter: Formatter,
  t: AppTranslate
): RecordValue[] {
  const { ufMl, fillMl, drainMl, strengthPct, effluent } = session;
  const notReported = t('records.notReported');
  return [
    { label: t('exchange.uf'), value: formatter.formatUf(ufMl) },
    { label: t('exchange.fill'), value: `${fillMl} mL` },
    { label: t('exchange.drain'), value: `${drainMl} mL` },
    {
      label: t('exchange.bag'),
      value: strengthPct ? formatter.formatBag(strengthPct) : notReported,
    },
    { label: t('measure.effluent'), value: effluent ? t(`effluent.${effluent}`) : notReported },
  ];
}

/** Lists a record's values as labelled text, the most important first. */
export function listRecordValues(
  record: PatientRecord,
  formatter: Formatter,
  t: AppTranslate
): RecordValue[] {
  if ('takenAt' in record) return listVitalValues(record, formatter, t);
  if ('startedAt' in record) return listSessionValues(record, formatter, t);
  return [{ label: formatter.formatLabName(record.test), value: formatter.formatLabValue(record) }];
}
