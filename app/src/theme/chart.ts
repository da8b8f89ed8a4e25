import type { Measure, ReferenceLine } from '@cleartide/core';
import { colors } from '@cleartide/core/tokens';
import type { Tone } from './tones';

export const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.hairline,
  axis: colors.outline,
  text: colors.foreground,
  mutedText: colors.muted,
  typography: { fontFamily: 'OpenRunde-Regular', axisLabelSize: 13 },
};

const LIMIT_LINE_STYLE = { strokeWidth: 1.5, strokeDasharray: [6, 5] };

export const REFERENCE_LINE_STYLES = {
  low: LIMIT_LINE_STYLE,
  high: LIMIT_LINE_STYLE,
  dryWeight: { strokeWidth: 1.5, strokeDasharray: [2, 3] },
};

export function getSeriesTone(measure: Measure): Tone {
  return measure === 'diastolic' ? 'accent' : 'primary';
}

/** The two pressures share a chart, so each one's limits take the colour of its line. */
export function getReferenceLineTone(measure: Measure, kind: ReferenceLine['kind']): Tone {
  if (measure === 'systolic' || measure === 'diastolic') return getSeriesTone(measure);
  return kind === 'dryWeight' ? 'good' : 'warning';
}
