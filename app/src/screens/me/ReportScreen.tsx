import {
  getReportFileName,
  getTrailingRange,
  REPORT_FORMATS,
  reportQuerySchema,
  type ReportFormat,
} from '@cleartide/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDateField, FormScreen, useSchemaForm, useSubmit } from '../../components/form';
import { ChoiceButtons, Columns, Field, RadioList } from '../../components/ui';
import { useAccount, usePatient, useServices } from '../../hooks/contexts';
import { useTranslate } from '../../i18n/hooks';
import { UnsentRecordsWarning } from '../../components/me/UnsentRecordsWarning';

const PRESET_DAY_COUNTS = [30, 90, 365];
const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

export function ReportScreen() {
  const t = useTranslate();
  const { platform } = useServices();
  const { api } = useAccount();
  const { today } = usePatient();
  const [format, setFormat] = useState<ReportFormat>('pdf');

  const form = useSchemaForm(() => reportQuerySchema, getTrailingRange(today, 30));
  const { from, to } = useWatch({ control: form.control });
  const presetDayCount = PRESET_DAY_COUNTS.find(
    (days) => to === today && from === getTrailingRange(today, days).from
  );
  const submission = useSubmit(form, async (range) => {
    const content = new Uint8Array(await api.downloadReport(format, range));
    await platform.shareFile({
      name: getReportFileName(range, format),
      mimeType: MIME_TYPES[format],
      content,
    });
  });

  return (
    <FormScreen
      title={t('report.title')}
      submitLabel={t('report.create')}
      form={form}
      submission={submission}
    >
      <Field label={t('trend.period')}>
        <ChoiceButtons
          label={t('trend.period')}
          options={PRESET_DAY_COUNTS.map((days) => ({
            value: days,
            label: t('trend.days', { days }),
          }))}
          value={presetDayCount}
          onChange={(days) => form.reset(getTrailingRange(today, days))}
        />
      </Field>
      <Columns>
        <FormDateField name="from" label={t('report.from')} />
        <FormDateField name="to" label={t('report.to')} />
      </Columns>
      <Field label={t('report.format')}>
        <RadioList
          label={t('report.format')}
          options={REPORT_FORMATS.map((value) => ({
            value,
            label: t(`report.${value}.title`),
            description: t(`report.${value}.description`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      <UnsentRecordsWarning />
    </FormScreen>
  );
}
