import type { Alert } from '@cleartide/core';
import { BellOff } from 'lucide-react';
import { Badge, type Tone } from '../../components/Badge';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable, type Column } from '../../components/Table';
import { formatter } from '../../lib/format';
import { useAlertHistory } from '../../queries/alerts';
import { usePatient } from '../patient/PatientRoute';
import { PatientTime } from '../patient/PatientTime';
import { AlertSummary } from './AlertSummary';
import { describeAcknowledgement, describeOutcome } from './alertText';
import { ReviewStatus } from './ReviewStatus';

const STATE_TONES: Record<Alert['state'], Tone> = {
  open: 'warning',
  acknowledged: 'primary',
  resolved: 'neutral',
};

const COLUMNS: Column<Alert>[] = [
  { header: 'Alert', className: 'min-w-64', renderCell: (alert) => <AlertSummary alert={alert} /> },
  { header: 'Patient’s time', renderCell: ({ measuredAt }) => <PatientTime time={measuredAt} /> },
  {
    header: 'State',
    renderCell: (alert) => (
      <div className="flex flex-wrap items-center gap-x-2 gap-y-0.5">
        <Badge tone={STATE_TONES[alert.state]}>
          {formatter.translate(`alertState.${alert.state}`)}
        </Badge>
        <span className="text-caption text-muted">
          {describeOutcome(alert) ?? describeAcknowledgement(alert)}
        </span>
      </div>
    ),
  },
  { header: 'Care team', className: 'w-52', renderCell: (alert) => <ReviewStatus alert={alert} /> },
];

export function AlertsTab() {
  const query = useAlertHistory(usePatient().patientId);
  const empty = (
    <EmptyState
      icon={BellOff}
      title="No alerts so far"
      action={<LinkButton to="../limits">See the limits</LinkButton>}
    >
      An alert is raised when a reading crosses one of this patient’s limits.
    </EmptyState>
  );
  return <PagedTable query={query} label="Alert history" columns={COLUMNS} empty={empty} />;
}
