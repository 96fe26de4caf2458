import { createContext, type ReactNode, useCallback, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { GUTTER, SPACING } from '../theme';
import { BottomPaddingContext } from './BottomPaddingContext';

// Leaves the preceding field visible above a field that was scrolled into view.
const SCROLL_MARGIN = 96;

export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

export function ScrollContent({
  footerHeight,
  children,
}: {
  footerHeight: number;
  children: ReactNode;
}): ReactNode {
  const paddingBottom = useContext(BottomPaddingContext);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + 2 * SPACING.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
});
