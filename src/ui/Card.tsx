import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from './theme';

export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A card of a few rows with dividers. A list that can grow uses GroupedList. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
