import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { WorkerPayslipsSheet } from './WorkerPayslipsSheet';
import type { CalendarDate } from '../../domain/dates';
import type { Worker } from '../../domain/records';
import { Icon } from '../../ui/Icon';
import type { IconAction } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ENTRY_ICONS } from '../shared/entryIcons';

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
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entryDefaults = { workerId, date: entryDate };
  return (
    <View style={styles.tiles}>
      {archivedAt === null && (
        <>
          <ActionTile
            label={t`Shift`}
            icon={ENTRY_ICONS.shift.icon}
            onPress={() => navigation.navigate('ShiftForm', entryDefaults)}
          />
          <ActionTile
            label={t`Piecework`}
            icon={ENTRY_ICONS.piecework.icon}
            onPress={() => navigation.navigate('PieceEntryForm', entryDefaults)}
          />
          <ActionTile
            label={t`Tally`}
            icon={Calculator}
            onPress={() => navigation.navigate('QuickPieceEntry', entryDefaults)}
          />
          <ActionTile
            label={t`Advance`}
            icon={ENTRY_ICONS.advance.icon}
            onPress={() =>
              navigation.navigate('AdjustmentForm', { ...entryDefaults, kind: 'advance' })
            }
          />
        </>
      )}
      {payslipPeriodId !== null && (
        <ActionTile
          label={t`Payslip`}
          icon={ReceiptText}
          onPress={() => navigation.navigate('Payslip', { workerId, periodId: payslipPeriodId })}
        />
      )}
      <ActionTile label={t`All payslips`} icon={History} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <WorkerPayslipsSheet workerId={workerId} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Three tiles a row; a longer label widens its tile and wraps the row rather than break a word.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
}));
