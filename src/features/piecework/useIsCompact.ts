import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether a short window or large text leaves too little room above a full-size keypad. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
