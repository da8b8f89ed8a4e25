import { formatOffsetDateTime } from '@cleartide/core';
import { useNowMs } from '../../lib/clock';
import { formatPatientAge, formatter, joinDetails } from '../../lib/format';
import { usePatient } from './PatientRoute';

export function PatientSummaryLine() {
  const { profile, today } = usePatient();
  const localTime = useNowMs((nowMs) =>
    formatter.formatTime(formatOffsetDateTime(nowMs, profile.utcOffsetMinutes))
  );
  return joinDetails(
    formatter.translate(`sex.${profile.sex}`),
    formatPatientAge(profile.birthDate, today),
    profile.modality,
    `${localTime} their time`
  );
}
