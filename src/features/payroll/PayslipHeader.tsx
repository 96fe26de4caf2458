import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Payslip } from '../../domain/pay/payroll';
import type { RowDescription } from '../../exports/payslip/describePayslipRow';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { PERIOD_STATUS_LABELS } from '../../i18n/payLabels';
import { RowCard } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { ListRow } from '../../ui/list/ListRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { WorkerAvatar } from '../shared/WorkerAvatar';

export function PayslipHeader({ period, line, net }: Payslip & { net: RowDescription }): ReactNode {
  const { t } = useLingui();
  const { formatDateRange } = useFormatter();
  const isNegative = line.net < 0;
  const netLabel = joinDetails(net.title, net.detail);
  return (
    <RowCard>
      <View>
        <ListRow
          leading={<WorkerAvatar worker={line.worker} />}
          title={line.worker.name}
          subtitle={joinDetails(`#${line.worker.number}`, line.worker.role)}
          detail={formatDateRange(period, 'withYear')}
          badge={{ label: period.status === 'open' ? t`Draft` : t(PERIOD_STATUS_LABELS.closed) }}
        />
        <View accessible aria-label={`${netLabel}, ${net.amount}`} style={styles.net}>
          <Text variant="caption" color={isNegative ? 'danger' : 'textMuted'}>
            {netLabel}
          </Text>
          <FittedText color={isNegative ? 'danger' : 'text'}>{net.amount}</FittedText>
        </View>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  net: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
