import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from './FittedText';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { createThemedStyles, RADII, SPACING } from './theme';

type SummaryCardProps = {
  label: string;
  trailingLabel?: string;
  value: string;
  isNegative?: boolean;
  figures: readonly { label: string; value: string }[];
  progress?: { label: string; fraction: number };
  /** Shown between `value` and `figures`. */
  children?: ReactNode;
};

export function SummaryCard({
  label,
  trailingLabel,
  value,
  isNegative,
  figures,
  progress,
  children,
}: SummaryCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Text variant="caption" color="summaryCardMuted" style={styles.cell}>
          {label}
        </Text>
        {trailingLabel !== undefined && (
          <Text variant="caption" color="summaryCardMuted">
            {trailingLabel}
          </Text>
        )}
      </View>
      <FittedText color={isNegative ? 'summaryCardDanger' : 'onSummaryCard'}>{value}</FittedText>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar {...progress} color="accent" trackColor="summaryCardTrack" />
        </View>
      )}
      {children}
      <View style={[styles.row, styles.figures]}>
        {figures.map((figure) => (
          <View
            key={figure.label}
            accessible
            aria-label={`${figure.label}, ${figure.value}`}
            style={styles.cell}
          >
            <Text variant="caption" color="summaryCardMuted">
              {figure.label}
            </Text>
            <Text variant="bodyStrong" color="onSummaryCard" isTabular>
              {figure.value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 18, borderRadius: RADII.summaryCard, backgroundColor: colors.summaryCard },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  progress: { marginTop: SPACING.sm },
  figures: { marginTop: SPACING.md, rowGap: SPACING.sm },
  cell: { flexShrink: 1 },
}));
