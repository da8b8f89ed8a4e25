import { getDefaultLimits, type Threshold } from '@cleartide/core';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DialogButton } from '../../components/DialogButton';
import { Table, type Column } from '../../components/Table';
import { formatter } from '../../lib/format';
import { setLimits } from '../../queries/patients';
import { usePatient } from '../patient/PatientRoute';
import { DryWeightCard } from './DryWeightCard';
import { LimitsDialog } from './LimitsDialog';
import { describeLimits } from './limitText';

function LimitActions({ threshold }: { threshold: Threshold }) {
  const { patientId, metric, setBy } = threshold;
  const name = formatter.translate(`measure.${metric}`);
  const resetConfirmation = {
    title: `Reset the ${name} limits?`,
    message: `Now: ${describeLimits(metric, threshold)}. Default: ${describeLimits(metric, getDefaultLimits(metric))}.`,
    confirmLabel: 'Reset to default',
  };

  return (
    <div className="flex justify-end gap-1">
      {setBy === 'clinic' && (
        <ActionButton
          variant="quiet"
          size="small"
          aria-label={`Reset ${name} limits`}
          action={() => setLimits(patientId, metric, null)}
          confirmation={resetConfirmation}
          successMessage={`${name} limits reset.`}
        >
          Reset
        </ActionButton>
      )}
      <DialogButton
        size="small"
        aria-label={`Edit ${name} limits`}
        renderDialog={(onClose) => <LimitsDialog threshold={threshold} onClose={onClose} />}
      >
        Edit
      </DialogButton>
    </div>
  );
}

const COLUMNS: Column<Threshold>[] = [
  { header: 'Measure', renderCell: ({ metric }) => formatter.translate(`measure.${metric}`) },
  {
    header: 'Alert when',
    renderCell: (threshold) => (
      <div
        className={`flex flex-wrap items-center gap-x-2 ${(threshold.low ?? threshold.high) === null ? 'text-muted' : ''}`}
      >
        {describeLimits(threshold.metric, threshold)}
        {threshold.setBy === 'clinic' && <Badge tone="primary">Changed</Badge>}
      </div>
    ),
  },
  {
    header: 'Default',
    className: 'text-muted',
    renderCell: ({ metric }) => describeLimits(metric, getDefaultLimits(metric)),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    className: 'w-40 !py-1.5',
    renderCell: (threshold) => <LimitActions threshold={threshold} />,
  },
];

export function LimitsTab() {
  const { thresholds } = usePatient().profile;
  return (
    <>
      <DryWeightCard />
      <Card
        title="Alert limits"
        description="For this patient only. Cloudy or bloody effluent always raises an urgent alert."
        isFlush
      >
        <Table
          label="Alert limits"
          columns={COLUMNS}
          rows={thresholds}
          getRowKey={({ metric }) => metric}
        />
      </Card>
    </>
  );
}
