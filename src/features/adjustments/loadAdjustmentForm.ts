import {
  type EditableAbsenceGroup,
  getAbsenceGroup,
} from '../../database/absences/getAbsenceGroup';
import { getAdjustment } from '../../database/adjustments/getAdjustment';
import { getPeriod } from '../../database/periods/getPeriod';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import type { CalendarDate } from '../../domain/dates';
import type { AdjustmentKind, MoneyAdjustment, Period, Worker } from '../../domain/records';
import { findOnlyActiveWorkerId } from '../../domain/workers/selectableWorkers';
import type { RouteParams } from '../../routes';

/** `adjustment` and `absence` are both null for a new entry. */
export type AdjustmentFormData = {
  workers: Worker[];
  adjustment: MoneyAdjustment | null;
  absence: EditableAbsenceGroup | null;
  /** Set when `adjustment` is a carried debt. */
  sourcePeriod: Period | null;
  kind: AdjustmentKind;
  workerId: string | null;
  date: CalendarDate | undefined;
};

export async function loadAdjustmentForm(
  context: DatabaseContext,
  { adjustmentId, absenceGroupId, ...defaults }: RouteParams['AdjustmentForm'],
): Promise<AdjustmentFormData> {
  const workers = await listWorkers(context);
  const adjustment = adjustmentId ? await getAdjustment(context, adjustmentId) : null;
  const absence = absenceGroupId ? await getAbsenceGroup(context, absenceGroupId) : null;
  const sourcePeriodId = adjustment?.sourcePeriodId;
  return {
    workers,
    adjustment,
    absence,
    sourcePeriod: sourcePeriodId ? await getPeriod(context, sourcePeriodId) : null,
    kind: adjustment?.kind ?? defaults.kind,
    workerId: (adjustment ?? absence ?? defaults).workerId ?? findOnlyActiveWorkerId(workers),
    date: adjustment?.date ?? absence?.startDate ?? defaults.date,
  };
}
