import type { Alert } from '@cleartide/core';
import { formatInstant } from '../../lib/format';
import { usePatient } from '../patient/PatientRoute';
import { ReviewButton } from './ReviewButton';

/** Shows who reviewed an alert and when, or the button while the alert is on the worklist. */
export function ReviewStatus({ alert }: { alert: Alert }) {
  const { profile, today } = usePatient();
  if (alert.reviewedAt) {
    return (
      <p className="user-text text-caption">
        Reviewed by {alert.reviewedBy}{' '}
        <span className="block text-muted">{formatInstant(alert.reviewedAt)}</span>
      </p>
    );
  }
  if (!alert.urgent && alert.state === 'resolved')
    return <p className="text-caption text-muted">Not reviewed</p>;
  return <ReviewButton alert={alert} patientName={profile.displayName} today={today} />;
}
