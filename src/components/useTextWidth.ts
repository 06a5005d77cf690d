import { useWindowDimensions } from 'react-native';

import { SIZES } from 'theme/tokens';

/** Returns the content width divided by the font scale: a measure of how much text fits a line. */
export const useTextWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) / fontScale;
};
