import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Forward from 'lucide-react-native/icons/forward';
import type { ReactNode } from 'react';

import { carryDebts } from '../../database/payments/carryDebts';
import { revertCarryOver } from '../../database/payments/revertCarryOver';
import type { PayrollFilter } from '../../database/payroll/getPeriodPayroll';
import { Button } from '../../ui/Button';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

export function CarryOverButton({
  label,
  ...filter
}: PayrollFilter & { label: string }): ReactNode {
  const { t } = useLingui();
  const { runAction, showSuccess } = useFeedback();
  const saveCarryOver = useDatabaseMutation(carryDebts);
  const undoCarryOver = useDatabaseMutation(revertCarryOver);

  async function applyCarryOver(): Promise<void> {
    const carryOver = await saveCarryOver(filter);
    // A repeated tap carries nothing, and must not replace the first tap's Undo.
    if (carryOver) {
      const debtCount = carryOver.advances.length;
      showSuccess(
        t`${plural(debtCount, { one: '# debt carried over', other: '# debts carried over' })}`,
        () => undoCarryOver(carryOver),
      );
    }
  }

  return (
    <Button
      label={label}
      icon={Forward}
      variant="secondary"
      isCompact
      onPress={() => runAction(applyCarryOver)}
    />
  );
}
