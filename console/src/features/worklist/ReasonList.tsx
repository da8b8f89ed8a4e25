import { describeAlert, type PatientOverview, type WorklistReason } from '@cleartide/core';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/Badge';
import { LinkButton } from '../../components/Button';
import { TimeAgo } from '../../components/TimeAgo';
import { formatter, toLocalDateTime } from '../../lib/format';
import { describeOutcome, formatAlertHeadline } from '../alerts/alertText';
import { ReviewButton } from '../alerts/ReviewButton';
import { WORKLIST_FILTERS } from './worklistFilters';

interface ReasonContent {
  title: string;
  detail: ReactNode;
  action?: ReactNode;
}

function describeReason(reason: WorklistReason, patient: PatientOverview): ReasonContent {
  const { today, displayName, patientId } = patient;
  const age = <TimeAgo instant={reason.since} />;
  switch (reason.type) {
    case 'urgentAlert':
    case 'alert': {
      const { alert } = reason;
      return {
        title: formatAlertHeadline(alert, today),
        detail: (
          <>
            {describeOutcome(alert) ?? describeAlert(alert, today, formatter).rule} · {age}
          </>
        ),
        action: <ReviewButton alert={alert} patientName={displayName} today={today} />,
      };
    }
    case 'unansweredMessage':
      return {
        title: 'Unanswered message',
        detail: <>Sent {age}</>,
        action: (
          <LinkButton size="small" to={`/inbox/${patientId}`}>
            Reply
          </LinkButton>
        ),
      };
    case 'negativeUf':
      return {
        title: `Negative UF: ${formatter.formatUf(reason.ufMl)}`,
        detail: formatter.formatDay(reason.day, today),
      };
    case 'noRecords':
      return patient.lastRecordAt
        ? { title: 'No recent records', detail: <>Last record {age}</> }
        : { title: 'No records yet', detail: <>Joined {age}</> };
    case 'noUploads':
      return {
        title: 'Machine is not uploading',
        detail: `${reason.machineSerial} · Silent since ${formatter.formatShortDate(toLocalDateTime(reason.since))}`,
      };
  }
}

export function ReasonList({ patient }: { patient: PatientOverview }) {
  if (patient.reasons.length === 0) return <span className="text-muted">Nothing to review</span>;
  return (
    <ul className="space-y-2">
      {patient.reasons.map((reason) => {
        const { title, detail, action } = describeReason(reason, patient);
        const filter = WORKLIST_FILTERS.find(({ reasonTypes }) =>
          reasonTypes.includes(reason.type)
        );
        return (
          <li
            key={'alert' in reason ? reason.alert.id : reason.type}
            className="flex items-center gap-3"
          >
            {filter && <IconTile icon={filter.icon} tone={filter.tone} />}
            <div className="min-w-0 flex-1">
              <p className="font-medium">
                {reason.type === 'urgentAlert' && (
                  <strong className="font-bold text-urgent-text">Urgent · </strong>
                )}
                {title}
              </p>
              <p className="user-text text-caption text-muted">{detail}</p>
            </div>
            {action}
          </li>
        );
      })}
    </ul>
  );
}
