import { sql } from 'kysely';

import { groupBy } from '../../domain/collections';
import type { CalendarDate } from '../../domain/dates';
import type { AbsenceKind, Shift, ShiftTimes, Worker } from '../../domain/records';
import { findMostCommonTimes } from '../../domain/shifts/findMostCommonTimes';
import { listRatesInRange } from '../entries/listRatesInRange';
import { type DatabaseContext, runTransaction } from '../transaction';

type ActiveWorker = Pick<Worker, 'id' | 'name' | 'number' | 'role'>;
type CurrentAbsence = { groupId: string; kind: AbsenceKind; endDate: CalendarDate };

export type ShiftBatchWorker = ActiveWorker & {
  /** Worked on the previous date, or was absent on it and has an earlier shift. */
  wasInPreviousCrew: boolean;
  /** From the worker's last shift before the date. */
  lastTimes: ShiftTimes | null;
  /** Already logged on the date. */
  shifts: Shift[];
  absence: CurrentAbsence | null;
};

export type ShiftBatchDefaults = {
  /** The last earlier date with a shift. */
  previousDate: CalendarDate | null;
  /** The times that most of that date's crew worked. */
  commonTimes: ShiftTimes | null;
  /** Not archived, and employed on the date. */
  workers: ShiftBatchWorker[];
};

async function listActiveWorkers(
  context: DatabaseContext,
  date: CalendarDate,
): Promise<ActiveWorker[]> {
  const rates = await listRatesInRange(context, { startDate: date, endDate: date });
  const workerIds = rates.map(({ workerId }) => workerId);
  return context.database
    .selectFrom('worker')
    .select(['id', 'name', 'number', 'role'])
    .where('id', 'in', workerIds)
    .where('archivedAt', 'is', null)
    .orderBy('number')
    .execute();
}

type WorkersOnDate = { workerIds: readonly string[]; date: CalendarDate };

function listLastShifts(
  { database }: DatabaseContext,
  { workerIds, date }: WorkersOnDate,
): Promise<Shift[]> {
  const isLastShift = sql<boolean>`shift.rowid = (
    select rowid from shift where workerId = worker.id and date < ${date}
    order by date desc, startMinute desc limit 1)`;
  return database
    .selectFrom('worker')
    .innerJoin('shift', (join) => join.on(isLastShift))
    .selectAll('shift')
    .where('worker.id', 'in', workerIds)
    .orderBy('shift.date', 'desc')
    .orderBy('worker.number')
    .execute();
}

function listShiftsOnDate({ database }: DatabaseContext, date: CalendarDate): Promise<Shift[]> {
  return database
    .selectFrom('shift')
    .selectAll()
    .where('date', '=', date)
    .orderBy('startMinute')
    .execute();
}

async function getAbsencesByWorker(
  { database }: DatabaseContext,
  { workerIds, date }: WorkersOnDate,
): Promise<Map<string, CurrentAbsence>> {
  const endDate = sql<CalendarDate>`(
    select max(member.date) from absence as member where member.groupId = absence.groupId)`;
  const absences = await database
    .selectFrom('absence')
    .select(['workerId', 'groupId', 'kind', endDate.as('endDate')])
    .where('workerId', 'in', workerIds)
    .where('date', '=', date)
    .execute();
  return new Map(absences.map(({ workerId, ...absence }) => [workerId, absence]));
}

function getTimes({ startMinute, endMinute, breakMinutes }: Shift): ShiftTimes {
  return { startMinute, endMinute, breakMinutes };
}

async function readDefaults(
  context: DatabaseContext,
  date: CalendarDate,
): Promise<ShiftBatchDefaults> {
  const workers = await listActiveWorkers(context, date);
  const workersOnDate = { workerIds: workers.map(({ id }) => id), date };
  const lastShifts = await listLastShifts(context, workersOnDate);
  const absencesByWorker = await getAbsencesByWorker(context, workersOnDate);
  const shiftsByWorker = groupBy(await listShiftsOnDate(context, date), ({ workerId }) => workerId);

  const lastShiftsByWorker = new Map(lastShifts.map((shift) => [shift.workerId, shift]));
  const previousDate = lastShifts[0]?.date ?? null;
  const previousShifts = lastShifts.filter((shift) => shift.date === previousDate);
  const previousAbsences = previousDate
    ? await getAbsencesByWorker(context, { ...workersOnDate, date: previousDate })
    : new Map<string, CurrentAbsence>();
  return {
    previousDate,
    commonTimes: findMostCommonTimes(previousShifts.map(getTimes)) ?? null,
    workers: workers.map((worker) => {
      const lastShift = lastShiftsByWorker.get(worker.id);
      return {
        ...worker,
        wasInPreviousCrew:
          lastShift !== undefined &&
          (lastShift.date === previousDate || previousAbsences.has(worker.id)),
        lastTimes: lastShift ? getTimes(lastShift) : null,
        shifts: shiftsByWorker.get(worker.id) ?? [],
        absence: absencesByWorker.get(worker.id) ?? null,
      };
    }),
  };
}

export function getShiftBatchDefaults(
  context: DatabaseContext,
  date: CalendarDate,
): Promise<ShiftBatchDefaults> {
  return runTransaction(context, (context) => readDefaults(context, date), 'read only');
}
