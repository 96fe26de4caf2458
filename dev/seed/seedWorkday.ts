import { getCyclicItem } from './sampleCrew';
import type { SeedContext, SeededWorker } from './seedContext';
import { savePieceEntry } from '../../src/database/piecework/savePieceEntry';
import { saveShiftBatch } from '../../src/database/shifts/saveShiftBatch';
import { type CalendarDate, getUtcMidnight, MS_PER_DAY } from '../../src/domain/dates';
import { ABSENCE_KINDS, type ShiftTimes } from '../../src/domain/records';

const createTimes = (startHour: number, endHour: number, breakMinutes: number): ShiftTimes => ({
  startMinute: startHour * 60,
  endMinute: endHour * 60,
  breakMinutes,
});

/** Returns a repeatable pseudorandom integer from 0 to 99. */
function getPercentile(date: CalendarDate, workerIndex: number): number {
  const dayNumber = getUtcMidnight(date) / MS_PER_DAY;
  return Math.floor(Math.abs(Math.sin(dayNumber * 31 + workerIndex * 17)) * 1_000_000) % 100;
}

function selectTimes({ role }: SeededWorker, percentile: number): ShiftTimes {
  if (role === 'Night guard') {
    return createTimes(22, 6, 0);
  }
  if (percentile >= 82) {
    return createTimes(8, percentile >= 91 ? 19 : 18.5, 60);
  }
  return percentile < 8 ? createTimes(8, 12.5, 0) : createTimes(8, 17, 60);
}

export async function seedWorkday(context: SeedContext, date: CalendarDate): Promise<void> {
  const workers = context.workers.map((worker, index) => ({
    ...worker,
    percentile: getPercentile(date, index),
  }));
  const absentWorkers = workers.filter(({ percentile }) => percentile < ABSENCE_KINDS.length);
  const presentWorkers = workers.filter((worker) => !absentWorkers.includes(worker));
  await saveShiftBatch(context, {
    date,
    shifts: presentWorkers
      .filter(({ payType }) => payType !== 'piece')
      .map((worker) => ({ workerId: worker.id, ...selectTimes(worker, worker.percentile) })),
    absences: absentWorkers.map(({ id, percentile }) => ({
      workerId: id,
      kind: getCyclicItem(ABSENCE_KINDS, percentile),
    })),
  });
  for (const { id, payType, workType, percentile } of presentWorkers) {
    if (workType && (payType === 'piece' || percentile % 4 === 0)) {
      const quantityThousandths = 12_000 + (percentile % 25) * 500;
      await savePieceEntry(context, {
        workerId: id,
        workTypeId: workType.id,
        date,
        quantityThousandths,
      });
    }
  }
}
