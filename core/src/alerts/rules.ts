import type { AlertRule } from '../schemas/alerts';
import { getAbsoluteLimits, type AlertSettings } from './limits';
import { EFFLUENT_VALUES } from './metrics';
import type { Reading } from './readings';

export interface Violation {
  rule: AlertRule;
  /** The limit that was crossed, on the scale of the reading. `null` for effluent. */
  limit: number | null;
}

/** Returns the rule that a reading violates, or `null` when the reading is in range. */
export function findViolation(
  { metric, value }: Pick<Reading, 'metric' | 'value'>,
  settings: AlertSettings
): Violation | null {
  if (metric === 'effluent') {
    if (value === EFFLUENT_VALUES.clear) return null;
    return { rule: value === EFFLUENT_VALUES.cloudy ? 'cloudy' : 'bloody', limit: null };
  }

  const { low, high } = getAbsoluteLimits(metric, settings);
  // Temperature is the only metric whose limit is itself out of range: 38.0 °C is a fever.
  if (high !== null && (metric === 'temperature' ? value >= high : value > high)) {
    return { rule: 'high', limit: high };
  }
  if (low !== null && value < low) return { rule: 'low', limit: low };
  return null;
}
