import { assertInRange } from '../../domain/numbers/numberRules';
import type { Shift } from '../../domain/records';
import {
  BREAK_MINUTES_RULE,
  type DatedShiftTimes,
  hasSameDateAndTimes,
} from '../../domain/shifts/shiftLength';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { getEntryIdentity } from '../entries/entryRows';
import type { ShiftDraft } from '../entries/insertAttendance';
import type { DatabaseContext } from '../transaction';

export type ShiftValues = DatedShiftTimes & { workerId: string; note?: string | null };

export function createShiftDraft(
  context: DatabaseContext,
  values: ShiftValues,
  previousShift?: Shift,
): ShiftDraft {
  const { workerId, date, startMinute, endMinute, breakMinutes } = values;
  assertInRange(breakMinutes, BREAK_MINUTES_RULE);
  const keepsLength = previousShift && hasSameDateAndTimes(previousShift, values);
  return {
    ...getEntryIdentity(context, previousShift),
    workerId,
    date,
    startMinute,
    endMinute,
    breakMinutes,
    workedMinutes: keepsLength ? previousShift.workedMinutes : undefined,
    note: parseOptionalText(values.note, MAX_NOTE_LENGTH),
  };
}
