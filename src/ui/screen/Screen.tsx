import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '../TextButton';
import { createThemedStyles, GUTTER, SPACING } from '../theme';
import { BottomPaddingContext } from './BottomPaddingContext';
import { FLOATING_BUTTON_SIZE, FloatingButton } from './FloatingButton';
import { ScrollContent } from './ScrollContent';
import { type HeaderOptions, useHeader } from './useHeader';
import { ToastOutlet } from '../toast/ToastOutlet';

export type ScreenProps = HeaderOptions & {
  /** Use 'fixed' when a child, such as GroupedList, does the scrolling. */
  layout?: 'scroll' | 'fixed';
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Shows the floating "+" button. */
  addAction?: Action;
  children: ReactNode;
};

/** Owns the header, the safe area, the gutter, the keyboard and the toast position. */
export function Screen({
  layout = 'scroll',
  footer,
  addAction,
  children,
  ...headerOptions
}: ScreenProps): ReactNode {
  useHeader(headerOptions);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const overlayBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  const bottomPadding = overlayBottom + (addAction ? FLOATING_BUTTON_SIZE : 0);
  const safeAreaPadding = {
    paddingTop: headerOptions.title === null ? insets.top : 0,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const stickyOffset = { opened: insets.bottom };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={styles.body}>
        <BottomPaddingContext value={bottomPadding}>
          {layout === 'scroll' ? (
            <ScrollContent footerHeight={footer ? footerHeight : 0}>{children}</ScrollContent>
          ) : (
            <View style={styles.fixedContent}>{children}</View>
          )}
        </BottomPaddingContext>
        <KeyboardStickyView
          offset={stickyOffset}
          style={[styles.overlay, { bottom: overlayBottom }]}
        >
          <ToastOutlet />
          {addAction && <FloatingButton {...addAction} />}
        </KeyboardStickyView>
      </View>
      {!!footer && (
        <KeyboardStickyView offset={stickyOffset}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  fixedContent: { flex: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  overlay: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
