import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { createTimeSheetColumns, type WorkerRow } from './createTimeSheetColumns';
import type { TimeSheet, TimeSheetCell } from '../../domain/entries/buildTimeSheet';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { DataTable } from '../../ui/table/DataTable';
import { type ShiftChoice, ShiftChoiceSheet } from '../shared/ShiftChoiceSheet';
import { useToday } from '../shared/TodayProvider';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

export function TimeSheetTable({
  dates,
  rows,
  footer,
}: TimeSheet & { footer: ReactNode }): ReactNode {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const [shiftChoice, setShiftChoice] = useState<ShiftChoice | null>(null);
  const workerRows = useMemo(
    () =>
      rows.map((row) => ({
        ...row,
        id: row.workerId,
        name: row.workerName,
        number: row.workerNumber,
      })),
    [rows],
  );
  const { sortedWorkers: sortedRows } = useWorkerDirectory(workerRows);

  const columns = useMemo(() => {
    function openCell({ workerId, label }: WorkerRow, cell: TimeSheetCell): void {
      const { date, absence, shifts } = cell;
      if (absence) {
        navigation.navigate('AdjustmentForm', { kind: 'absence', absenceGroupId: absence.groupId });
      } else if (shifts.length > 1) {
        setShiftChoice({ title: joinDetails(label, formatter.formatDate(date)), shifts });
      } else {
        const [shift] = shifts;
        navigation.navigate('ShiftForm', shift ? { shiftId: shift.id } : { workerId, date });
      }
    }
    return createTimeSheetColumns({
      dates,
      rows: sortedRows,
      formatter,
      onPressCell: openCell,
      onPressWorker: ({ workerId }) =>
        navigation.navigate('WorkerDetail', { workerId, date: dates[0] }),
    });
  }, [dates, sortedRows, formatter, navigation]);

  return (
    <>
      <DataTable
        items={sortedRows}
        columns={columns}
        getKey={(row) => row.id}
        initialColumnId={today}
        footer={footer}
      />
      {shiftChoice && <ShiftChoiceSheet {...shiftChoice} onClose={() => setShiftChoice(null)} />}
    </>
  );
}
