import type { AbsenceDay } from '../../domain/absences/expandAbsence';
import type { Absence, AbsenceKind } from '../../domain/records';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { type Draft, getEntryIdentity } from '../entries/entryRows';
import type { DatabaseContext } from '../transaction';

type AbsenceGroupValues = {
  groupId?: string;
  workerId: string;
  kind: AbsenceKind;
  reason?: string | null;
  days: readonly AbsenceDay[];
};

export function createAbsenceDrafts(
  context: DatabaseContext,
  { groupId = context.generateId(), workerId, kind, reason, days }: AbsenceGroupValues,
): Draft<Absence>[] {
  const values = { groupId, workerId, kind, reason: parseOptionalText(reason, MAX_NOTE_LENGTH) };
  return days.map((day) => ({ ...getEntryIdentity(context), ...values, ...day }));
}
