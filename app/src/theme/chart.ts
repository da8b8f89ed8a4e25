import { colors } from '@cleartide/core/tokens';

export const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.hairline,
  axis: colors.outline,
  text: colors.foreground,
  mutedText: colors.muted,
  typography: { fontFamily: 'OpenRunde-Regular', axisLabelSize: 13 },
};

const LIMIT_LINE_STYLE = { color: colors.warning, strokeWidth: 1.5, strokeDasharray: [6, 5] };

export const REFERENCE_LINE_STYLES = {
  low: LIMIT_LINE_STYLE,
  high: LIMIT_LINE_STYLE,
  dryWeight: { color: colors.good, strokeWidth: 1.5, strokeDasharray: [2, 3] },
};
