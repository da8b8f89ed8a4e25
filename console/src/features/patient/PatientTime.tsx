import { formatter } from '../../lib/format';
import { usePatient } from './PatientRoute';

/** Shows a measurement's date or date-time as written on the patient's clock. */
export function PatientTime({ time }: { time: string }) {
  return (
    <time dateTime={time} className="whitespace-nowrap">
      {formatter.formatDateTime(time, usePatient().today)}
    </time>
  );
}
