import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NetBreakdown } from './NetBreakdown';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { BALANCE_LABELS } from '../../i18n/payLabels';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';

const BALANCE_FIELDS = ['unpaidAmount', 'paidAmount', 'owedAmount', 'carriedAmount'] as const;

export function PeriodTotalsCard({ payroll }: { payroll: PeriodPayroll }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const { period, lines, totals } = payroll;
  const workerCount = lines.length;
  const fields = BALANCE_FIELDS.filter((field) => field === 'unpaidAmount' || totals[field] > 0);
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {joinDetails(
            t`Total net`,
            t`${plural(workerCount, { one: '# worker', other: '# workers' })}`,
          )}
        </Text>
        {period.status === 'open' ? (
          <Badge label={t({ message: 'Open', context: 'period' })} tone="primary" />
        ) : (
          <Badge label={t({ message: 'Closed', context: 'period' })} />
        )}
      </View>
      <FittedText color={totals.net < 0 ? 'danger' : 'text'}>{formatMoney(totals.net)}</FittedText>
      <NetBreakdown totals={totals} />
      <View style={styles.balance}>
        {fields.map((field) => {
          const label = t(BALANCE_LABELS[field]);
          const amount = formatMoney(totals[field]);
          return (
            <View key={field} accessible aria-label={`${label}, ${amount}`} style={styles.figure}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="label" color={field === 'owedAmount' ? 'danger' : 'text'} isTabular>
                {amount}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  caption: { flex: 1 },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
}));
