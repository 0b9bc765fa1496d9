import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 390;
const REGULAR_MIN_HEIGHT = 780;

type WindowSizeClass = { isNarrow: boolean; isShort: boolean };

/** Larger text leaves less space, so the window is measured relative to the text size. */
export function useWindowSizeClass(): WindowSizeClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < REGULAR_MIN_WIDTH,
    isShort: height / fontScale < REGULAR_MIN_HEIGHT,
  };
}
