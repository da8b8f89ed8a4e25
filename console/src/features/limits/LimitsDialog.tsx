import {
  checkLimitOrder,
  createLimitSchema,
  createTypedNumberSchema,
  getDefaultLimits,
  isLabTest,
  type NumberFormat,
  type Threshold,
  type ThresholdMetric,
} from '@cleartide/core';
import { z } from 'zod';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/Form';
import { useSubmitForm } from '../../forms/useSubmitForm';
import { formatter } from '../../lib/format';
import { setLimits } from '../../queries/patients';
import { describeLimits } from './limitText';

const INTEGER_METRICS: ThresholdMetric[] = ['systolic', 'diastolic', 'pulse'];
const WEIGHT_HINTS = {
  low: '−2 means 2 kg below dry weight.',
  high: '2 means 2 kg above dry weight.',
};

function getNumberFormat(metric: ThresholdMetric): NumberFormat {
  if (metric === 'dailyUf') return 'millilitres';
  if (isLabTest(metric)) return 'lab';
  return INTEGER_METRICS.includes(metric) ? 'integer' : 'decimal';
}

function formatLimitInput(value: number | null): string {
  return value === null ? '' : formatter.formatLabInput(value);
}

function createLimitsFormSchema(metric: ThresholdMetric) {
  const limitSchema = createTypedNumberSchema(getNumberFormat(metric), createLimitSchema(metric));
  return z.object({ low: limitSchema, high: limitSchema }).superRefine(checkLimitOrder);
}

export function LimitsDialog({
  threshold,
  onClose,
}: {
  threshold: Threshold;
  onClose: () => void;
}) {
  const { patientId, metric, low, high } = threshold;
  const name = formatter.translate(`measure.${metric}`);
  const form = useSubmitForm({
    schema: createLimitsFormSchema(metric),
    defaultValues: { low: formatLimitInput(low), high: formatLimitInput(high) },
    save: (limits) => setLimits(patientId, metric, limits),
    successMessage: `${name} limits saved.`,
    onSaved: onClose,
  });
  const hints = metric === 'weight' ? WEIGHT_HINTS : undefined;
  const unit = formatter.getUnit(metric);

  return (
    <FormDialog
      form={form}
      title={`${name} limits`}
      description="Leave a side empty for no alert on that side. The latest reading is checked again when you save."
      submitLabel="Save limits"
      onClose={onClose}
    >
      <div className="grid grid-cols-2 gap-3">
        <TextField
          control={form.control}
          name="low"
          label="Low limit"
          unit={unit}
          hint={hints?.low}
        />
        <TextField
          control={form.control}
          name="high"
          label="High limit"
          unit={unit}
          hint={hints?.high}
        />
      </div>
      <p className="text-caption text-muted">
        Default: {describeLimits(metric, getDefaultLimits(metric))}
      </p>
    </FormDialog>
  );
}
