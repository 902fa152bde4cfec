import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** True on a small phone, and where large text leaves as little room. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
};
