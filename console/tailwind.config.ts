import { borderRadius, colors, fontSize, spacing } from '@cleartide/core/tokens';
import type { Config } from 'tailwindcss';

export default {
  content: { relative: true, files: ['./index.html', './src/**/*.{ts,tsx}'] },
  theme: {
    colors: { ...colors, transparent: 'transparent', black: '#000000' },
    fontSize: { ...fontSize, dense: ['14px', '20px'] },
    fontFamily: {
      sans: ['"Open Runde"', 'system-ui', 'sans-serif'],
      mono: ['ui-monospace', 'monospace'],
    },
    extend: {
      screens: { roomy: { raw: '(min-width: 900px) and (min-height: 640px)' } },
      borderRadius,
      spacing,
      borderColor: { DEFAULT: colors.hairline },
    },
  },
} satisfies Config;
