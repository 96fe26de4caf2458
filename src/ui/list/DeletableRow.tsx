import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../Text';
import { createThemedStyles, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
const RETURN_DURATION_MS = 150;
// Android's back gesture starts at this edge.
const BACK_GESTURE_HIT_SLOP = { right: -24 };

type DeletableRowProps = ListRowProps & { onPress: () => void; onDelete: () => void };

/**
 * A row that a swipe to the left, or its accessibility action, deletes. It never stays open, so it
 * needs one pan gesture rather than Swipeable, which is slower to mount.
 */
export function DeletableRow({ onDelete, ...rowProps }: DeletableRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = Gesture.Pan()
    // A drag to the right remains available for the iOS back gesture.
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop(BACK_GESTURE_HIT_SLOP)
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      const shouldDelete = isCompleted && translationX <= -DELETE_DISTANCE;
      // The list recycles a deleted row at once, so it returns without animation.
      offset.set(shouldDelete ? 0 : withTiming(0, { duration: RETURN_DURATION_MS }));
      if (shouldDelete) {
        scheduleOnRN(onDelete);
      }
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        <ListRow
          {...rowProps}
          accessibilityActions={[{ name: 'delete', label: t`Delete` }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && onDelete()
          }
        />
        <View aria-hidden style={styles.action}>
          <Text variant="bodyStrong" color="surface">{t`Delete`}</Text>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Lies beyond the row's end edge, where the card clips it until the row moves.
  action: {
    position: 'absolute',
    start: '100%',
    top: 0,
    bottom: 0,
    width: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
