import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, GUTTER } from '../theme';

/** A full screen outside the navigator. Without `children`, the splash screen stays above it. */
export function StandaloneScreen({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideSplashScreen } = useServices();
  const hasContent = Boolean(children);

  useEffect(() => {
    if (hasContent) {
      hideSplashScreen();
    }
  }, [hasContent, hideSplashScreen]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: GUTTER },
}));
