import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 160;
const START_OFFSET = 16;

/** Rises into place on mount. Reanimated skips the motion under the reduce-motion setting. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const offset = useSharedValue(START_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - (0.7 * offset.get()) / START_OFFSET,
    transform: [{ translateY: offset.get() }],
  }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
