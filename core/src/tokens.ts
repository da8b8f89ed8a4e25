/** Design tokens. Both Tailwind configurations, the charts and the icons read these values. */
export const colors = {
  page: '#151c2c',
  card: '#1a2236',
  raised: '#222d44',
  hairline: '#2a3550',
  outline: '#64748b',
  foreground: '#f8fafc',
  muted: '#94a3b8',
  primary: '#0ea5e9',
  'primary-text': '#38bdf8',
  good: '#10b981',
  'good-text': '#34d399',
  warning: '#f97316',
  'warning-text': '#fb923c',
  urgent: '#f43f5e',
  'urgent-text': '#fb7185',
  accent: '#6366f1',
  'accent-text': '#818cf8',
} as const;

export const borderRadius = { control: '16px', bubble: '18px', card: '20px', hero: '24px' };

export const spacing = { gutter: '20px', target: '48px', control: '56px' };

/** Each entry is [font size, line height]. */
export const fontSize: Record<string, [string, string]> = {
  tab: ['11px', '14px'],
  caption: ['13px', '18px'],
  body: ['16px', '23px'],
  heading: ['18px', '25px'],
  title: ['24px', '31px'],
  figure: ['40px', '48px'],
};
