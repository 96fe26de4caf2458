import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CarryOverButton } from './CarryOverButton';
import { deleteCarriedDebts } from '../../database/payments/deleteCarriedDebts';
import type { Payslip } from '../../domain/pay/payroll';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { useConfirm } from '../../ui/useConfirm';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

/** Carries a line's debt over or reverts that. Renders nothing for a line without a debt. */
export function DebtActions({ period, line }: Payslip): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const { runAction, showSuccess } = useFeedback();
  const removeCarriedDebts = useDatabaseMutation(deleteCarriedDebts);
  const { workerId, owedAmount, carriedAmount } = line;
  const filter = { periodId: period.id, workerIds: [workerId] };
  if (owedAmount === 0 && carriedAmount === 0) {
    return null;
  }

  async function confirmRevert(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Undo carry-over`,
      message: t`The debt returns to this period and is no longer deducted in the next one.`,
      confirmLabel: t`Undo carry-over`,
    });
    if (isConfirmed) {
      await removeCarriedDebts(filter);
      showSuccess(t`Carry-over undone`);
    }
  }

  return (
    <View style={styles.actions}>
      {period.status === 'open' && (
        <Text variant="caption" color="textMuted">
          {describeIssue({ code: 'debtPeriodOpen' }, formatter)}
        </Text>
      )}
      {period.status === 'closed' && owedAmount > 0 && (
        <CarryOverButton label={t`Carry over to next period`} {...filter} />
      )}
      {carriedAmount > 0 && (
        <TextButton label={t`Undo carry-over`} onPress={() => runAction(confirmRevert)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
