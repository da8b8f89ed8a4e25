import type { Limits, ThresholdMetric } from '@cleartide/core';
import { formatter } from '../../lib/format';

/** Words when an alert is raised: "Below 90 or above 160 mmHg". */
export function describeLimits(metric: ThresholdMetric, { low, high }: Limits): string {
  const unit = formatter.getUnit(metric);
  const formatLimit = (value: number) =>
    metric === 'weight'
      ? `dry weight ${value < 0 ? '−' : '+'} ${formatter.formatNumber(Math.abs(value))}`
      : formatter.formatNumber(value);

  const conditions: string[] = [];
  if (low !== null) conditions.push(`below ${formatLimit(low)}`);
  if (high !== null)
    conditions.push(`${metric === 'temperature' ? 'at or above' : 'above'} ${formatLimit(high)}`);
  if (conditions.length === 0) return 'No alert';
  const text = `${conditions.join(' or ')} ${unit}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}
