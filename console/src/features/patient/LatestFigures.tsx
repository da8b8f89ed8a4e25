import { getTrailingRange, summarizeRecords, type PatientSummary } from '@cleartide/core';
import { CalendarCheck, Droplets, HeartPulse, Weight, type LucideIcon } from 'lucide-react';
import { IconTile, type Tone } from '../../components/Badge';
import { QueryView } from '../../components/QueryView';
import { formatCount, formatter } from '../../lib/format';
import { useRecordsInRange } from '../../queries/records';
import { usePatient } from './PatientRoute';

const SUMMARY_DAY_COUNT = 30;
const NO_RECENT_READING = [`None in ${SUMMARY_DAY_COUNT} days`];

interface Figure {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  value: string | null | undefined;
  captions: string[];
}

function listFigures(summary: PatientSummary, dryWeightKg: number, today: string): Figure[] {
  const { todayUfMl, todaySessionCount, previousUf, lastPressure, lastWeight } = summary;
  const { formatMeasurement, formatDateTime, formatPressure, formatWeightDifference } = formatter;
  return [
    {
      label: 'UF so far today',
      icon: Droplets,
      tone: 'primary',
      value: todayUfMl === null ? null : formatMeasurement('dailyUf', todayUfMl),
      captions: [todaySessionCount ? formatCount(todaySessionCount, 'session') : 'No session yet'],
    },
    {
      label: 'Last full-day UF',
      icon: CalendarCheck,
      tone: 'primary',
      value: previousUf && formatMeasurement('dailyUf', previousUf.ufMl),
      captions: previousUf ? [formatDateTime(previousUf.day, today)] : NO_RECENT_READING,
    },
    {
      label: 'Blood pressure',
      icon: HeartPulse,
      tone: 'accent',
      value: lastPressure && formatPressure(lastPressure),
      captions: lastPressure ? [formatDateTime(lastPressure.takenAt, today)] : NO_RECENT_READING,
    },
    {
      label: 'Weight',
      icon: Weight,
      tone: 'good',
      value: lastWeight?.weightKg ? formatMeasurement('weight', lastWeight.weightKg) : null,
      captions: lastWeight?.weightKg
        ? [
            formatDateTime(lastWeight.takenAt, today),
            formatWeightDifference(lastWeight.weightKg, dryWeightKg),
          ]
        : NO_RECENT_READING,
    },
  ];
}

export function LatestFigures() {
  const { patientId, profile, today } = usePatient();
  const query = useRecordsInRange(patientId, getTrailingRange(today, SUMMARY_DAY_COUNT));

  return (
    <QueryView query={query} subject="the latest figures" isCompact>
      {(records) => (
        <ul
          aria-label="Latest figures"
          className="grid grid-cols-[repeat(auto-fit,minmax(min(180px,100%),1fr))] gap-3"
        >
          {listFigures(summarizeRecords(records, today), profile.dryWeightKg, today).map(
            ({ label, icon, tone, value, captions }) => (
              <li key={label} className="surface px-4 py-3">
                <div className="-mr-1 flex items-center justify-between gap-1">
                  <p className="text-caption font-medium text-muted">{label}</p>
                  <IconTile icon={icon} tone={tone} />
                </div>
                <p className="text-title font-bold">{value ?? '–'}</p>
                {captions.map((caption) => (
                  <p key={caption} className="text-caption text-muted">
                    {caption}
                  </p>
                ))}
              </li>
            )
          )}
        </ul>
      )}
    </QueryView>
  );
}
