import {
  getReportFileName,
  getTrailingRange,
  REPORT_FORMATS,
  reportQuerySchema,
  TREND_DAY_COUNTS,
  type ReportFormat,
} from '@cleartide/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { fetchReport } from '../../queries/records';
import { usePatient } from './PatientRoute';

const DEFAULT_DAY_COUNT = 30;
const OBJECT_URL_LIFETIME_MS = 60_000;
const FORMAT_LABELS: Record<ReportFormat, string> = {
  pdf: 'PDF summary',
  csv: 'CSV of every record',
};

function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export function ReportDialog({ onClose }: { onClose: () => void }) {
  const { patientId, profile, today } = usePatient();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const form = useSubmitForm({
    schema: reportQuerySchema,
    defaultValues: getTrailingRange(today, DEFAULT_DAY_COUNT),
    save: async (range) =>
      saveFile(await fetchReport(patientId, range, format), getReportFileName(range, format)),
    onSaved: onClose,
    isDisposable: true,
  });

  return (
    <FormDialog
      form={form}
      title="Download a report"
      description={`Choose the period for ${profile.displayName}. Both days are included.`}
      submitLabel="Download"
      onClose={onClose}
    >
      <SegmentedControl
        label="Format"
        options={REPORT_FORMATS}
        value={format}
        formatOption={(option) => FORMAT_LABELS[option]}
        onChange={setFormat}
      />
      <div className="grid grid-cols-2 gap-3">
        <TextField control={form.control} name="from" label="From" type="date" max={today} />
        <TextField control={form.control} name="to" label="To" type="date" max={today} />
      </div>
      <div className="-mx-3 -mt-2 flex flex-wrap">
        {TREND_DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            variant="quiet"
            size="small"
            onClick={() => form.reset(getTrailingRange(today, dayCount))}
          >
            Last {dayCount} days
          </Button>
        ))}
      </div>
    </FormDialog>
  );
}
