import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Large text counts as a narrower screen, since fewer characters fit on a line. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
