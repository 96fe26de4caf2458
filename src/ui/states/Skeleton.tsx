import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '../theme';

const BLOCK_HEIGHTS = [48, 124, 186];

export function Skeleton(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} aria-busy style={styles.container}>
      {BLOCK_HEIGHTS.map((height) => (
        <View key={height} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.md, opacity: 0.6 },
  block: { borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
}));
