/** A4. All lengths are in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 36 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

/** The app's hues, darkened for white paper. Each text colour has a contrast of 4.5 on `panel`. */
export const COLORS = {
  text: '#151c2c',
  muted: '#526075',
  hairline: '#d9e0ea',
  panel: '#f1f5f9',
  primary: '#0369a1',
  ufBar: '#0ea5e9',
  weight: '#047857',
  systolic: '#4338ca',
  diastolic: '#0e7490',
  urgent: '#be123c',
};

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: 'regular' | 'bold';
  color: string;
}

export const TEXT_STYLES = {
  brand: { size: 10, lineHeight: 16, weight: 'bold', color: COLORS.primary },
  title: { size: 21, lineHeight: 28, weight: 'bold', color: COLORS.text },
  figure: { size: 14, lineHeight: 19, weight: 'bold', color: COLORS.text },
  heading: { size: 12.5, lineHeight: 22, weight: 'bold', color: COLORS.text },
  subheading: { size: 9.5, lineHeight: 16, weight: 'bold', color: COLORS.text },
  body: { size: 9.5, lineHeight: 14, weight: 'regular', color: COLORS.text },
  mutedBody: { size: 9.5, lineHeight: 14, weight: 'regular', color: COLORS.muted },
  caption: { size: 7.5, lineHeight: 11, weight: 'regular', color: COLORS.muted },
  columnTitle: { size: 7.5, lineHeight: 11, weight: 'bold', color: COLORS.muted },
  cell: { size: 8, lineHeight: 11, weight: 'regular', color: COLORS.text },
  mutedCell: { size: 8, lineHeight: 11, weight: 'regular', color: COLORS.muted },
  boldCell: { size: 8, lineHeight: 11, weight: 'bold', color: COLORS.text },
  flaggedCell: { size: 8, lineHeight: 11, weight: 'bold', color: COLORS.urgent },
} satisfies Record<string, TextStyle>;
