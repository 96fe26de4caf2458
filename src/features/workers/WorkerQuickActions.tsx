import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';

import { WorkerPayslipsSheet } from './WorkerPayslipsSheet';
import type { CalendarDate } from '../../domain/dates';
import type { Worker } from '../../domain/records';
import { Columns } from '../../ui/Columns';
import { Icon } from '../../ui/Icon';
import type { IconAction } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ENTRY_ICONS } from '../shared/entryIcons';

const MIN_TILE_WIDTH = 86;

type WorkerQuickActionsProps = {
  worker: Worker;
  entryDate: CalendarDate;
  /** Null when the worker has no payslip in the shown period. */
  payslipPeriodId: string | null;
};

function ActionTile({ label, icon, onPress }: IconAction): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={useStyles().tile}>
      <Icon icon={icon} color="primary" />
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function WorkerQuickActions({
  worker: { id: workerId, archivedAt },
  entryDate,
  payslipPeriodId,
}: WorkerQuickActionsProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entryDefaults = { workerId, date: entryDate };
  const entryActions: IconAction[] = [
    {
      label: t`Shift`,
      icon: ENTRY_ICONS.shift.icon,
      onPress: () => navigation.navigate('ShiftForm', entryDefaults),
    },
    {
      label: t`Piecework`,
      icon: ENTRY_ICONS.piecework.icon,
      onPress: () => navigation.navigate('PieceEntryForm', entryDefaults),
    },
    {
      label: t`Tally`,
      icon: Calculator,
      onPress: () => navigation.navigate('QuickPieceEntry', entryDefaults),
    },
    {
      label: t`Advance`,
      icon: ENTRY_ICONS.advance.icon,
      onPress: () => navigation.navigate('AdjustmentForm', { ...entryDefaults, kind: 'advance' }),
    },
  ];
  return (
    <>
      <Columns minColumnWidth={MIN_TILE_WIDTH}>
        {archivedAt === null &&
          entryActions.map((action) => <ActionTile key={action.label} {...action} />)}
        {payslipPeriodId !== null && (
          <ActionTile
            label={t`Payslip`}
            icon={ReceiptText}
            onPress={() => navigation.navigate('Payslip', { workerId, periodId: payslipPeriodId })}
          />
        )}
        <ActionTile label={t`All payslips`} icon={History} onPress={() => setIsSheetOpen(true)} />
      </Columns>
      {isSheetOpen && (
        <WorkerPayslipsSheet workerId={workerId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
}));
