import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from '../Text';
import { createThemedStyles, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

const DELETE_THRESHOLD = 96;

type DeletableRowProps = ListRowProps & { onPress: () => void; onDelete: () => void };

/** A row that a swipe toward the start edge, or its accessibility action, deletes. */
export function DeletableRow({ onDelete, ...rowProps }: DeletableRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    // The list recycles this row, and a rejected deletion leaves it visible.
    swipeableRef.current?.reset();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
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
