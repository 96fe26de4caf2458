import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale: the room that a layout has for text. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
