import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DebtActions } from './DebtActions';
import { PAYMENT_STATUS_ICONS } from './paymentStatusIcons';
import { usePaymentActions } from './usePaymentActions';
import { getPaymentStatus } from '../../domain/pay/balance';
import type { Payslip } from '../../domain/pay/payroll';
import { describeBalance } from '../../exports/payslip/describeBalance';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { BALANCE_LABELS } from '../../i18n/payLabels';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Columns } from '../../ui/Columns';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { SPACING } from '../../ui/theme';

export function PayslipPayments({ period, line }: Payslip): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { formatDate, formatMoney } = formatter;
  const { payInFull, removePayments } = usePaymentActions();
  const openPaymentForm = (): void =>
    navigation.navigate('PaymentForm', { periodId: period.id, workerId: line.workerId });
  return (
    <Section title={t`Payments`} value={formatMoney(line.paidAmount)}>
      <RowCard>
        {line.payments.map(({ id, amount, date }) => (
          <ListRow
            key={id}
            title={formatMoney(amount)}
            subtitle={joinDetails(t(BALANCE_LABELS.paidAmount), formatDate(date, 'withYear'))}
            trailing={
              <IconButton
                label={`${t`Remove payment`}, ${formatMoney(amount)}`}
                icon={Trash}
                color="textMuted"
                size={20}
                onPress={() => removePayments([id])}
              />
            }
          />
        ))}
        <View>
          <ListRow
            leading={<IconTile {...PAYMENT_STATUS_ICONS[getPaymentStatus(line)]} />}
            title={describeBalance(line, formatter)}
          />
          {line.unpaidAmount > 0 && (
            <View style={styles.actions}>
              <Columns>
                <Button
                  label={t`Pay a part`}
                  variant="secondary"
                  isCompact
                  onPress={openPaymentForm}
                />
                <Button
                  label={t`Mark paid`}
                  variant="secondary"
                  isCompact
                  onPress={() => payInFull(period.id, [line.worker])}
                />
              </Columns>
            </View>
          )}
          <DebtActions period={period} line={line} />
        </View>
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
