import { describeAlert, type Alert } from '@cleartide/core';
import { formatter } from '../../lib/format';

/** "Weight is high: 62.5 kg" */
export function formatAlertHeadline(alert: Alert, today: string): string {
  const { title, value } = describeAlert(alert, today, formatter);
  return value ? `${title}: ${value}` : title;
}

/** Returns why an alert was resolved, or `undefined` while it is unresolved. */
export function describeOutcome({ resolution, retracted, urgent }: Alert): string | undefined {
  if (retracted) return 'The patient corrected or deleted this record';
  if (!resolution) return undefined;
  // A clear bag does not rule out peritonitis, so it is not worded as "back in range".
  if (urgent && resolution === 'back_in_range') return 'A later bag was clear';
  return formatter.translate(`resolution.${resolution}`);
}

export function describeAcknowledgement({ acknowledgedAt }: Alert): string {
  return acknowledgedAt ? 'Seen by the patient' : 'Not acknowledged by the patient';
}
