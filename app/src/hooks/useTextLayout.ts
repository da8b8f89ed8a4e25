import { useWindowDimensions } from 'react-native';
import { useServices } from './contexts';

/** The window width, in points at normal text size, below which two columns of text do not fit. */
const MIN_TWO_COLUMN_WIDTH = 290;

export function useTextLayout() {
  // This hook also renders again when the phone's text size changes.
  const { width } = useWindowDimensions();
  const fontScale = useServices().platform.getFontScale();
  return { fontScale, isNarrow: width / fontScale < MIN_TWO_COLUMN_WIDTH };
}
