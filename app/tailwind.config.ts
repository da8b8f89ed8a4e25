import { borderRadius, colors, fontSize, spacing } from '@cleartide/core/tokens';
import nativewindPreset from 'nativewind/preset';

export default {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    // A line height would push the text of a single-line input off centre on iOS.
    fontSize: { ...fontSize, input: fontSize.heading?.[0] },
    // Android selects a custom font by its file, not by weight, so each weight is a family.
    fontWeight: {},
    extend: {
      colors,
      borderRadius,
      // On phones NativeWind adds a width of this name, which would turn the colour into a border.
      borderWidth: { hairline: undefined },
      spacing,
      fontFamily: {
        regular: 'OpenRunde-Regular',
        medium: 'OpenRunde-Medium',
        semibold: 'OpenRunde-Semibold',
        bold: 'OpenRunde-Bold',
      },
    },
  },
};
