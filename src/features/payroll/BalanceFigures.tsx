import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodPayroll } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { BALANCE_LABELS } from '../../i18n/payLabels';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const SETTLEMENT_FIELDS = ['paidAmount', 'owedAmount', 'carriedAmount'] as const;

/** Renders nothing without a payment or debt, since the amount to pay then equals `totals.net`. */
export function BalanceFigures({ totals }: Pick<PeriodPayroll, 'totals'>): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const settlementFields = SETTLEMENT_FIELDS.filter((field) => totals[field] > 0);
  if (settlementFields.length === 0) {
    return null;
  }

  return (
    <View style={styles.figures}>
      {(['unpaidAmount', ...settlementFields] as const).map((field) => {
        const label = t(BALANCE_LABELS[field]);
        const amount = formatMoney(totals[field]);
        return (
          <View key={field} accessible aria-label={`${label}, ${amount}`} style={styles.figure}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text
              variant="captionStrong"
              color={field === 'owedAmount' ? 'danger' : 'text'}
              isTabular
            >
              {amount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.xs },
});
