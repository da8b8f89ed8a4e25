import { getRecordTime, type PatientRecord } from '@cleartide/core';
import { usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { ListGroup, ValueRow } from '../ui';
import { listRecordValues } from './describeRecord';

/** Everything that a record holds, one value per row. */
export function RecordValues({ record, title }: { record: PatientRecord; title?: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { today } = usePatient();
  return (
    <ListGroup title={title}>
      <ValueRow
        label={t('test' in record ? 'lab.sampleDate' : 'form.when')}
        value={formatter.formatDateTime(getRecordTime(record), today)}
      />
      {listRecordValues(record, formatter, t).map((value) => (
        <ValueRow key={value.label} {...value} />
      ))}
      {'notes' in record && record.notes !== null && (
        <ValueRow label={t('exchange.notes')} value={record.notes} />
      )}
    </ListGroup>
  );
}
