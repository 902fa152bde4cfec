import { useWindowDimensions } from 'react-native';

const NARROW_BREAKPOINT = 360;
const SINGLE_COLUMN_BREAKPOINT = 300;
const STACKED_BREAKPOINT = 240;

/** The window width in points, divided by the system font scale. */
const useScaledWidth = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** True on a small phone, and where large text leaves as little room. */
export const useIsNarrow = (): boolean => useScaledWidth() < NARROW_BREAKPOINT;

/** True when the font scale is too large for two columns of text. */
export const useIsSingleColumn = (): boolean =>
  useScaledWidth() < SINGLE_COLUMN_BREAKPOINT;

/** True when the font scale is too large for text beside a logo or button. */
export const useIsStacked = (): boolean =>
  useScaledWidth() < STACKED_BREAKPOINT;
