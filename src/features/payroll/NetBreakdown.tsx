import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PayTotals } from '../../domain/pay/payLine';
import { PAY_COLUMNS } from '../../domain/pay/payTotals';
import { useFormatter } from '../../i18n/FormatterProvider';
import { PAY_COLUMN_LABELS } from '../../i18n/payLabels';
import { Columns } from '../../ui/Columns';
import { estimateTextWidth } from '../../ui/estimateTextWidth';
import { Text } from '../../ui/Text';
import { type ColorName, RADII, SPACING, useColors } from '../../ui/theme';

/** The components without a color are deductions. */
const EARNING_COLORS: Partial<Record<keyof PayTotals, ColorName>> = {
  base: 'primary',
  overtime: 'info',
  piece: 'tertiary',
  bonus: 'warning',
};
const SWATCH_SIZE = 9;

type Figure = { label: string; text: string; amount: number; color: string | undefined };

function FigureRow({ label, text, color }: Figure): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${text}`} style={styles.row}>
      {!!color && <View style={[styles.swatch, { backgroundColor: color }]} />}
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="captionStrong" isTabular style={styles.amount}>
        {text}
      </Text>
    </View>
  );
}

/** Shows the earnings as a stacked bar, and each non-zero component of net with its amount. */
export function NetBreakdown({ totals }: { totals: PayTotals }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const colors = useColors();
  const figures = PAY_COLUMNS.filter((column) => column !== 'net' && totals[column] > 0).map(
    (column): Figure => {
      const amount = totals[column];
      const colorName = EARNING_COLORS[column];
      return {
        label: t(PAY_COLUMN_LABELS[column]),
        text: formatMoney(colorName ? amount : -amount),
        amount,
        color: colorName && colors[colorName],
      };
    },
  );
  const earnings = figures.filter(({ color }) => color);
  const deductions = figures.filter(({ color }) => !color);
  const rowTexts = figures.map(({ label, text }) => label + text);
  const rowWidth = estimateTextWidth(rowTexts, 'caption') + SWATCH_SIZE + SPACING.xs;

  function renderRows(rows: readonly Figure[]): ReactNode {
    return (
      rows.length > 0 && (
        <View style={styles.rows}>
          {rows.map((figure) => (
            <FigureRow key={figure.label} {...figure} />
          ))}
        </View>
      )
    );
  }

  return (
    <View style={styles.breakdown}>
      {earnings.length > 0 && (
        <View style={styles.bar}>
          {earnings.map(({ label, amount, color }) => (
            <View key={label} style={[styles.segment, { flex: amount, backgroundColor: color }]} />
          ))}
        </View>
      )}
      <Columns minColumnWidth={rowWidth} gap={SPACING.md}>
        {renderRows(earnings)}
        {renderRows(deductions)}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.md, marginTop: SPACING.sm },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { minWidth: SPACING.xs },
  rows: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill },
  amount: { marginStart: 'auto' },
});
