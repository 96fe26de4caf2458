import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { SPACING, useColors } from '../theme';

/** Fills a screen during an operation that reports no progress. */
export function BusyState({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={useColors().primary} />
      <Text variant="bodyStrong" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
});
