import type { Alert } from '@cleartide/core';
import { ActionButton } from '../../components/ActionButton';
import { formatter } from '../../lib/format';
import { reviewAlert } from '../../queries/alerts';
import { formatAlertHeadline } from './alertText';

interface ReviewButtonProps {
  alert: Alert;
  patientName: string;
  today: string;
}

/** An urgent alert is confirmed by name, because a live list can shift under the pointer. */
export function ReviewButton({ alert, patientName, today }: ReviewButtonProps) {
  const headline = formatAlertHeadline(alert, today);
  const confirmation = {
    title: `Mark reviewed for ${patientName}?`,
    message: `${headline} (${formatter.formatDateTime(alert.measuredAt, today)}). It leaves the worklist for the whole team and no reminder is sent. Your name and the time are recorded.`,
    confirmLabel: 'Mark reviewed',
  };
  return (
    <ActionButton
      size="small"

      aria-label={`Mark reviewed: ${patientName}, ${headline}`}
      action={() => reviewAlert(alert)}
      confirmation={alert.urgent ? confirmation : undefined}
      successMessage={`Reviewed for ${patientName}. ${headline}.`}
    >
      Mark reviewed
    </ActionButton>
  );
}
