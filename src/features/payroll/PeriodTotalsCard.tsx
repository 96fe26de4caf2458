import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceFigures } from './BalanceFigures';
import { NetBreakdown } from './NetBreakdown';
import type { PeriodPayroll } from '../../domain/pay/payroll';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { IconButton } from '../../ui/IconButton';
import type { StepActions } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

type PeriodTotalsCardProps = { payroll: PeriodPayroll; stepActions: StepActions };

export function PeriodTotalsCard({ payroll, stepActions }: PeriodTotalsCardProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatter();
  const { period, lines, totals } = payroll;
  const workerCount = lines.length;

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {joinDetails(
            t`Total net`,
            t`${plural(workerCount, { one: '# worker', other: '# workers' })}`,
          )}
        </Text>
        <Badge
          label={t(PERIOD_STATUS_LABELS[period.status])}
          tone={period.status === 'open' ? 'primary' : 'neutral'}
        />
      </View>
      <View style={styles.net}>
        <View style={styles.fill}>
          <FittedText color={totals.net < 0 ? 'danger' : 'text'}>
            {formatMoney(totals.net)}
          </FittedText>
        </View>
        <IconButton {...stepActions.previous} icon={ChevronLeft} />
        <IconButton {...stepActions.next} icon={ChevronRight} />
      </View>
      <BalanceFigures totals={totals} />
      <NetBreakdown totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The negative margin aligns the last chevron, not its touch target, with the card's padding.
  net: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  fill: { flex: 1 },
});
