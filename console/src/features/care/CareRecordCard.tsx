import type { CareRecord, Medication } from '@cleartide/core';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Table, type Column } from '../../components/Table';
import { formatInstant, formatter, joinDetails } from '../../lib/format';
import { withdrawCareRecord } from '../../queries/careRecords';
import { LabelPreview } from './LabelPreview';

const MEDICATION_COLUMNS: Column<Medication>[] = [
  {
    header: 'Medication',
    className: 'user-text w-[30%]',
    renderCell: ({ name, genericName }) => (
      <>
        {name}
        {genericName.toLowerCase() !== name.toLowerCase() && (
          <span className="block text-caption font-normal text-muted">{genericName}</span>
        )}
      </>
    ),
  },
  {
    header: 'Directions',
    className: 'user-text',
    renderCell: ({ dose, frequency, route }) => (
      <>
        {joinDetails(dose, route)}{' '}
        <span className="block text-caption text-muted">{frequency}</span>
      </>
    ),
  },
  {
    header: 'Label in the app',
    className: 'w-[32%] text-caption',
    renderCell: (medication) => <LabelPreview medication={medication} />,
  },
];

function CareRecordActions({ record, isCurrent }: CareRecordCardProps) {
  if (record.withdrawnAt)
    return <Badge tone="warning">Withdrawn · {formatInstant(record.withdrawnAt)}</Badge>;

  const consequence = isCurrent
    ? ' The prescription before it, if there is one, becomes current again.'
    : '';
  const confirmation = {
    title: 'Withdraw this record?',
    message: `The patient and their family will no longer see it. This cannot be undone.${consequence}`,
    confirmLabel: 'Withdraw',
    isDestructive: true,
  };
  return (
    <>
      <ActionButton
        variant="quiet"
        size="small"
        action={() => withdrawCareRecord(record)}
        confirmation={confirmation}
        successMessage="Record withdrawn."
      >
        Withdraw
      </ActionButton>
      {isCurrent && (
        <LinkButton size="small" to={`/patients/${record.patientId}/care/new?prescription`}>
          Revise
        </LinkButton>
      )}
    </>
  );
}

interface CareRecordCardProps {
  record: CareRecord;
  /** The record is the prescription now in force. */
  isCurrent: boolean;
}

function getTitle({ record: { type, withdrawnAt }, isCurrent }: CareRecordCardProps): string {
  if (type !== 'prescription' || withdrawnAt) return formatter.translate(`careType.${type}`);
  return isCurrent ? 'Current prescription' : 'Earlier prescription';
}

export function CareRecordCard(props: CareRecordCardProps) {
  const { authorName, publishedAt, withdrawnAt, read, regimen, exchanges, medications, body } =
    props.record;
  return (
    <Card
      title={getTitle(props)}
      description={joinDetails(
        authorName,
        formatInstant(publishedAt),
        read ? 'Opened by the patient' : 'Not opened by the patient'
      )}
      actions={<CareRecordActions {...props} />}
      isHighlighted={props.isCurrent}
      isFlush
    >
      <div className={withdrawnAt ? 'text-muted' : undefined}>
        <div className="space-y-3 px-gutter pb-4 empty:hidden">
          {regimen && <p className="user-text max-w-3xl font-medium">{regimen}</p>}
          {exchanges.length > 0 && (
            <ol aria-label="The day’s exchanges" className="flex flex-wrap gap-2">
              {exchanges.map(({ time, strengthPct, fillMl }) => (
                <li key={time} className="rounded-xl bg-raised px-3 py-2">
                  <p className="font-semibold">{formatter.formatClockTime(time)}</p>
                  <p className="text-caption text-muted">
                    {formatter.formatBag(strengthPct)} · {fillMl} mL
                  </p>
                </li>
              ))}
            </ol>
          )}
          {body && <p className="user-text max-w-3xl">{body}</p>}
        </div>
        {medications.length > 0 && (
          <Table
            label="Medications"
            columns={MEDICATION_COLUMNS}
            rows={medications}
            getRowKey={(_, index) => String(index)}
          />
        )}
      </div>
    </Card>
  );
}
