import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeInView } from '../FadeInView';
import { IconButton } from '../IconButton';
import { BottomPaddingContext } from '../screen/BottomPaddingContext';
import { ScrollIntoViewContext } from '../screen/ScrollContent';
import { Text } from '../Text';
import { createThemedStyles, GUTTER, RADII, SPACING } from '../theme';
import { LockableModal } from './LockableModal';
import { SheetScrollContent } from './SheetScrollContent';

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** 'scroll' is as tall as its content. 'fixed' is full height, for a GroupedList. */
  layout?: 'scroll' | 'fixed';
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet, open while it is mounted. Android's back button closes it. The app lock unmounts
 * `children`, so typed state belongs in the component that renders the sheet.
 */
export function Sheet({
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    marginTop: insets.top + 2 * SPACING.xl,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  return (
    <LockableModal onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <FadeInView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, layout === 'fixed' && styles.fullHeight, safeAreaStyle]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              label={t({ message: 'Close', context: 'dismiss' })}
              icon={X}
              color="textMuted"
              onPress={onClose}
            />
          </View>
          <BottomPaddingContext value={0}>
            <ScrollIntoViewContext value={null}>
              {layout === 'fixed' ? children : <SheetScrollContent>{children}</SheetScrollContent>}
            </ScrollIntoViewContext>
          </BottomPaddingContext>
          {footer}
        </FadeInView>
      </KeyboardAvoidingView>
    </LockableModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopStartRadius: RADII.summaryCard,
    borderTopEndRadius: RADII.summaryCard,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.sm },
  title: { flex: 1, paddingStart: SPACING.xs },
}));
