import { describeAlert, getLocalDay, SOURCE_RECORD_KINDS, type Alert } from '@cleartide/core';
import { Link } from 'react-router';
import { formatter, joinDetails } from '../../lib/format';
import { usePatient } from '../patient/PatientRoute';
import { getRecordsPath } from '../records/recordsPath';
import { formatAlertHeadline } from './alertText';

/** An alert's headline, linked to the records of its day, above its rule and `details`. */
export function AlertSummary({ alert, details }: { alert: Alert; details?: string }) {
  const { patientId, today } = usePatient();
  const recordsPath = getRecordsPath(
    patientId,
    SOURCE_RECORD_KINDS[alert.sourceType],
    getLocalDay(alert.measuredAt)
  );
  return (
    <>
      <Link to={recordsPath} className="rounded font-semibold hover:underline">
        {alert.urgent && <span className="text-urgent-text">Urgent · </span>}
        {formatAlertHeadline(alert, today)}
      </Link>
      <p className="text-caption font-normal text-muted">
        {joinDetails(describeAlert(alert, today, formatter).rule, details)}
      </p>
    </>
  );
}
