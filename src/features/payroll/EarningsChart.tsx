import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CHART_PERIOD_COUNT } from '../../database/payroll/listJournalPeriods';
import type { PeriodSummary } from '../../database/payroll/summarizePeriods';
import { getDateParts } from '../../domain/dates';
import { sumBy } from '../../domain/money';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 6;

/** `periods` is ordered oldest first. An open period's bar is dashed, since it can still change. */
export function EarningsChart({ periods }: { periods: readonly PeriodSummary[] }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatDateRange, formatMoney } = useFormatter();
  const periodCount = periods.length;
  const maxAmount = Math.max(...periods.map(({ earnedAmount }) => earnedAmount));
  const plotStyle = [styles.plot, maxAmount > 0 && { height: MAX_BAR_HEIGHT }];
  const isByCalendarMonth = periods.every(({ startDate }) => getDateParts(startDate).day === 1);

  function renderBar(summary: PeriodSummary): ReactNode {
    const { id: periodId, earnedAmount, status, startDate } = summary;
    const amount = formatMoney(earnedAmount);
    const period = formatDateRange(summary);
    const barStyle = earnedAmount > 0 && [
      styles[status],
      { height: (MAX_BAR_HEIGHT * earnedAmount) / maxAmount },
    ];
    return (
      <Touchable
        key={periodId}
        label={t`Earned ${amount} in ${period}`}
        onPress={() => navigation.navigate('PeriodDetail', { periodId })}
        style={styles.column}
      >
        <View style={plotStyle}>
          <View style={[styles.bar, barStyle]} />
        </View>
        <FittedText variant="caption" color="textMuted" align="center">
          {formatDate(startDate, isByCalendarMonth ? 'month' : 'short')}
        </FittedText>
      </Touchable>
    );
  }

  return (
    <Card>
      <Text variant="caption" color="textMuted">
        {periodCount === 1
          ? t`Earned this period`
          : t`${plural(periodCount, { one: 'Earned, last # period', other: 'Earned, last # periods' })}`}
      </Text>
      <FittedText variant="title">
        {formatMoney(sumBy(periods, ({ earnedAmount }) => earnedAmount))}
      </FittedText>
      <View style={styles.chart}>
        {periods.map(renderBar)}
        {Array.from({ length: CHART_PERIOD_COUNT - periodCount }, (_, index) => (
          <View key={index} style={styles.column}>
            <View style={plotStyle}>
              <View style={styles.bar} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginTop: SPACING.md, marginHorizontal: -6 },
  column: { flex: 1, gap: SPACING.xs },
  plot: { justifyContent: 'flex-end', paddingHorizontal: 6 },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surfaceVariant,
  },
  closed: { backgroundColor: colors.primary },
  open: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
