import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScrollIntoViewContext } from '../screen/ScrollContent';
import { SPACING } from '../theme';

/** Receives a text field's container on focus, and null on blur. */
export const SetFocusedFieldContext = createContext<((view: View | null) => void) | null>(null);

/** The keyboard shrinks a sheet's viewport, and iOS does not scroll the focused field back in. */
export function SheetScrollContent({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const setFocusedField = useCallback((view: View | null) => {
    focusedFieldRef.current = view;
  }, []);

  const scrollIntoView = useCallback((view: View | null) => {
    if (contentRef.current) {
      view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = Math.max(0, top + height - viewportHeightRef.current);
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollIntoView(focusedFieldRef.current);
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <SetFocusedFieldContext value={setFocusedField}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </SetFocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
