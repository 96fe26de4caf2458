import { useLingui } from '@lingui/react/macro';
import Forward from 'lucide-react-native/icons/forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { carryDebt } from '../../database/payments/carryDebt';
import { deleteCarriedDebts } from '../../database/payments/deleteCarriedDebts';
import type { Payslip } from '../../domain/pay/payroll';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Button } from '../../ui/Button';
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
  const saveCarriedDebt = useDatabaseMutation(carryDebt);
  const removeCarriedDebts = useDatabaseMutation(deleteCarriedDebts);
  const { workerId, owedAmount, carriedAmount } = line;
  if (owedAmount === 0 && carriedAmount === 0) {
    return null;
  }

  const revertCarryOver = (): Promise<unknown> =>
    removeCarriedDebts({ periodId: period.id, workerIds: [workerId] });

  async function applyCarryOver(): Promise<void> {
    await saveCarriedDebt({ periodId: period.id, workerId });
    // Reverting deletes the whole advance, so it is no Undo for an increase of an earlier one.
    showSuccess(t`Debt carried over`, carriedAmount === 0 ? revertCarryOver : undefined);
  }

  async function confirmRevert(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Undo carry-over`,
      message: t`The debt returns to this period and is no longer deducted in the next one.`,
      confirmLabel: t`Undo`,
    });
    if (isConfirmed) {
      await revertCarryOver();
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
        <Button
          label={t`Carry over to next period`}
          icon={Forward}
          variant="secondary"
          isCompact
          onPress={() => runAction(applyCarryOver)}
        />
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
