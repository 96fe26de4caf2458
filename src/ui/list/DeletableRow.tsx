import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '../Text';
import { createThemedStyles, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const DELETE_THRESHOLD = 96;
// Android's back gesture also starts at this edge, and a canceled pan can still open the row.
const BACK_GESTURE_HIT_SLOP = { right: -24 };
// Wider than any screen, so a drag to the right remains available for the iOS back gesture.
const UNREACHABLE_DRAG_OFFSET = 10_000;

type DeletableRowProps = ListRowProps & { onPress: () => void; onDelete: () => void };

/** A row that a swipe toward the start edge, or its accessibility action, deletes. */
export function DeletableRow({ onDelete, ...rowProps }: DeletableRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    // The list recycles this row, and a rejected deletion leaves it visible.
    swipeableRef.current?.reset();
    // reset leaves Swipeable's tap gesture enabled, which would cancel presses on the row.
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      hitSlop={BACK_GESTURE_HIT_SLOP}
      dragOffsetFromLeftEdge={UNREACHABLE_DRAG_OFFSET}
      onSwipeableWillOpen={handleSwipe}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Text variant="bodyStrong" color="surface">{t`Delete`}</Text>
        </View>
      )}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={[{ name: 'delete', label: t`Delete` }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.danger,
  },
}));
