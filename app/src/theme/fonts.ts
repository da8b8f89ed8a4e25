import bold from '../../assets/fonts/OpenRunde-Bold.otf';
import medium from '../../assets/fonts/OpenRunde-Medium.otf';
import regular from '../../assets/fonts/OpenRunde-Regular.otf';
import semibold from '../../assets/fonts/OpenRunde-Semibold.otf';

/** The keys are the font families of tailwind.config.ts. */
export const FONT_ASSETS = {
  'OpenRunde-Regular': regular,
  'OpenRunde-Medium': medium,
  'OpenRunde-Semibold': semibold,
  'OpenRunde-Bold': bold,
};
