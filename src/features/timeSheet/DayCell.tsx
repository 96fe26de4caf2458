import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeCell, formatMark, formatShortHours } from './cellText';
import type { TimeSheetCell } from '../../domain/entries/buildTimeSheet';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, TONES, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ENTRY_ICONS } from '../shared/entryIcons';

const OVERTIME_COLORS = { foreground: 'onPrimary', container: 'primary' } as const;

type DayCellProps = {
  cell: TimeSheetCell;
  workerLabel: string;
  isWorkerArchived: boolean;
  onPress: () => void;
};

function EntryMark({ cell }: { cell: TimeSheetCell }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { absence, hasOvertime, workedMinutes } = cell;
  const tone = absence ? ENTRY_ICONS[absence.kind].tone : 'primary';
  const { foreground, container } = hasOvertime ? OVERTIME_COLORS : TONES[tone];
  return (
    <View style={[styles.mark, { backgroundColor: colors[container] }]}>
      <Text variant="label" color={foreground} isTabular>
        {formatMark(cell, formatter) ?? formatShortHours(workedMinutes, formatter)}
      </Text>
      {hasOvertime && (
        <View style={styles.overtimeIcon}>
          <Icon icon={Plus} color={foreground} size={10} />
        </View>
      )}
    </View>
  );
}

export function DayCell({ cell, workerLabel, isWorkerArchived, onPress }: DayCellProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const hasEditableEntry = cell.absence !== null || cell.shifts.length > 0;
  const hasEntry = hasEditableEntry || cell.hasOnlyPiecework;
  return (
    <Touchable
      label={describeCell(cell, workerLabel, formatter)}
      disabled={isWorkerArchived && !hasEditableEntry}
      onPress={onPress}
      style={styles.cell}
    >
      {hasEntry ? <EntryMark cell={cell} /> : cell.isEmployed && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, justifyContent: 'center' },
  mark: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 3,
    marginVertical: 5,
    borderRadius: RADII.field,
  },
  overtimeIcon: { position: 'absolute', top: 2, end: 3 },
  dot: {
    alignSelf: 'center',
    width: 3,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
}));
