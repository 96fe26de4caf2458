import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PayTotals } from '../../domain/pay/payLine';
import { PAY_COLUMNS } from '../../domain/pay/payTotals';
import { useFormatter } from '../../i18n/FormatterProvider';
import { PAY_COLUMN_LABELS } from '../../i18n/payLabels';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type ColorName, RADII, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The components without a color are deductions. */
const EARNING_COLORS: Partial<Record<keyof PayTotals, ColorName>> = {
  base: 'primary',
  overtime: 'info',
  piece: 'tertiary',
  bonus: 'warning',
};

type Figure = { label: string; amountText: string; amount: number; color: string | undefined };

function LegendItem({ label, color, amountText }: Partial<Figure>): ReactNode {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {!!amountText && (
        <Text variant="captionStrong" isTabular style={styles.amount}>
          {amountText}
        </Text>
      )}
    </View>
  );
}

/** The earnings as a stacked bar. Its legend expands to each non-zero component of net. */
export function NetBreakdown({ totals }: { totals: PayTotals }): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);

  const figures = PAY_COLUMNS.filter((column) => column !== 'net' && totals[column] > 0).map(
    (column): Figure => {
      const amount = totals[column];
      const colorName = EARNING_COLORS[column];
      return {
        label: t(PAY_COLUMN_LABELS[column]),
        amountText: formatMoney(colorName ? amount : -amount),
        amount,
        color: colorName && colors[colorName],
      };
    },
  );
  const earnings = figures.filter(({ color }) => color);
  if (earnings.length === 0) {
    return null;
  }

  return (
    <Touchable
      label={figures.map(({ label, amountText }) => `${label} ${amountText}`).join(', ')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.breakdown}
    >
      <View style={styles.bar}>
        {earnings.map(({ label, amount, color }) => (
          <View key={label} style={[styles.segment, { flex: amount, backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.legend}>
        <View style={[styles.items, !isExpanded && styles.inlineItems]}>
          {isExpanded
            ? figures.map((figure) => <LegendItem key={figure.label} {...figure} />)
            : earnings.map(({ label, color }) => (
                <LegendItem key={label} label={label} color={color} />
              ))}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm, paddingTop: SPACING.sm },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
  segment: { minWidth: SPACING.xs },
  legend: { flexDirection: 'row', gap: SPACING.sm },
  items: { flex: 1, rowGap: SPACING.xs },
  inlineItems: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  item: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  swatch: { width: 9, height: 9, borderRadius: RADII.pill },
  amount: { marginStart: 'auto' },
});
