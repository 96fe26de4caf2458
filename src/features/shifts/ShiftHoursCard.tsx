import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { getOvertimeBasis } from '../../database/shifts/getOvertimeBasis';
import type { Shift } from '../../domain/records';
import {
  type DatedShiftTimes,
  endsNextDay,
  getClockMinutes,
  hasSameDateAndTimes,
} from '../../domain/shifts/shiftLength';
import { getShiftOvertimeMinutes } from '../../domain/shifts/shiftOvertime';
import { useFormatter } from '../../i18n/FormatterProvider';
import { joinDetails } from '../../i18n/joinDetails';
import { ResultCard } from '../../ui/form/ResultCard';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

type ShiftHoursCardProps = Omit<DatedShiftTimes, 'breakMinutes'> & {
  workerId: string | null;
  /** Null while the typed break is invalid. */
  breakMinutes: number | null;
  savedShift: Shift | null;
};

export function ShiftHoursCard({
  workerId,
  breakMinutes,
  savedShift,
  ...span
}: ShiftHoursCardProps): ReactNode {
  const { t } = useLingui();
  const { formatHours } = useFormatter();
  const basis = useDatabaseQuery(getOvertimeBasis, {
    workerId: workerId ?? '',
    date: span.date,
    shiftId: savedShift?.id,
  }).data;
  if (breakMinutes === null) {
    return <ResultCard {...ENTRY_ICONS.shift} title={t`Hours`} value={null} />;
  }

  const times = { ...span, breakMinutes };
  // Stored minutes differ from the clock's when the shift crossed a clock change.
  const workedMinutes =
    savedShift && hasSameDateAndTimes(savedShift, times)
      ? savedShift.workedMinutes
      : getClockMinutes(times);
  const overtimeMinutes = basis ? getShiftOvertimeMinutes(workedMinutes, basis) : 0;
  const overtimeHours = formatHours(overtimeMinutes);
  const overtimeText = overtimeMinutes > 0 ? t`${overtimeHours} overtime` : t`No overtime`;
  return (
    <ResultCard
      {...ENTRY_ICONS.shift}
      title={t`Hours`}
      subtitle={joinDetails(endsNextDay(span) && t`Ends next day`, overtimeText)}
      value={formatHours(workedMinutes)}
    />
  );
}
