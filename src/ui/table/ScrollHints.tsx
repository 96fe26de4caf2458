import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { Animated } from 'react-native';

import type { TableLayout } from './tableLayout';
import { Icon } from '../Icon';
import { createThemedStyles, RADII } from '../theme';

const HINT_WIDTH = 12;
const FADE_DISTANCE = 16;

type ScrollHintsProps = { layout: TableLayout; scrollX: Animated.Value };

/** Shows a chevron at each edge of the viewport beyond which there are more columns. */
export const ScrollHints = memo(function ScrollHints({
  layout,
  scrollX,
}: ScrollHintsProps): ReactNode {
  const styles = useStyles();
  const maxOffset = layout.contentWidth - layout.viewportWidth;
  const startStyle = {
    start: layout.nameWidth - HINT_WIDTH / 2,
    opacity: scrollX.interpolate({
      inputRange: [0, FADE_DISTANCE],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  };
  const endStyle = {
    end: layout.totalWidth - HINT_WIDTH / 2,
    opacity: scrollX.interpolate({
      inputRange: [maxOffset - FADE_DISTANCE, maxOffset],
      outputRange: [1, 0],
      extrapolate: 'clamp',
    }),
  };
  return (
    <>
      <Animated.View style={[styles.hint, startStyle]}>
        <Icon icon={ChevronLeft} size={HINT_WIDTH} />
      </Animated.View>
      <Animated.View style={[styles.hint, endStyle]}>
        <Icon icon={ChevronRight} size={HINT_WIDTH} />
      </Animated.View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    top: '50%',
    height: 2 * HINT_WIDTH,
    marginTop: -HINT_WIDTH,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
}));
