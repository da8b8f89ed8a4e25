import { extractReadings, findViolation, type PatientRecord } from '@cleartide/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { usePatient } from '../patient/PatientRoute';

interface ReadingValueProps {
  record: PatientRecord;
  /** A metric, or the name of a lab test that is not monitored. */
  metric: string;
  text: string;
}

/** Shows a value, with an arrow when it is outside the patient's current limits. */
export function ReadingValue({ record, metric, text }: ReadingValueProps) {
  const { profile } = usePatient();
  const reading = extractReadings(record).find((candidate) => candidate.metric === metric);
  const violation = reading && findViolation(reading, profile);
  if (!violation) return text;
  const Icon = violation.rule === 'high' ? ArrowUp : ArrowDown;
  return (
    <span className="font-semibold text-warning-text">
      <Icon size={14} strokeWidth={3} className="mr-1 inline align-[-2px]" />
      {text}
      <span className="sr-only"> ({violation.rule})</span>
    </span>
  );
}
