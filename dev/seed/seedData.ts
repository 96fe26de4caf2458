import { getCyclicItem, SAMPLE_CREW, SAMPLE_WORK_TYPES, type SampleWorker } from './sampleCrew';
import type { SeedContext } from './seedContext';
import { seedEquipment } from './seedEquipment';
import { seedMonth } from './seedMonth';
import { getSettings } from '../../src/database/settings/getSettings';
import { updateSettings } from '../../src/database/settings/updateSettings';
import { type DatabaseContext, runTransaction } from '../../src/database/transaction';
import { archiveWorkers } from '../../src/database/workers/archiveWorkers';
import { createWorkers } from '../../src/database/workers/createWorkers';
import { saveWorkType } from '../../src/database/workTypes/saveWorkType';
import { getToday } from '../../src/domain/clock';
import { addDays, addMonths, type CalendarDate } from '../../src/domain/dates';
import { multiplyAndRound } from '../../src/domain/money';
import { getMonthDayRange } from '../../src/domain/periods/schedule';
import type { WorkType } from '../../src/domain/records';

type SeedOptions = { crew?: readonly SampleWorker[]; monthCount?: number };

async function seedCrew(
  context: DatabaseContext,
  crew: readonly SampleWorker[],
  startDate: CalendarDate,
): Promise<SeedContext> {
  const { currency } = await getSettings(context);
  const convertCents = (cents: number): number =>
    multiplyAndRound([cents, 10 ** currency.decimals], 100);
  const workTypes: WorkType[] = [];
  for (const workType of SAMPLE_WORK_TYPES) {
    workTypes.push(
      await saveWorkType(context, { ...workType, unitPrice: convertCents(workType.unitPrice) }),
    );
  }
  const newWorkers = crew.map((worker) => ({
    ...worker,
    startDate,
    baseRate: convertCents(worker.baseRate),
  }));
  const createdWorkers = await createWorkers(context, { workers: newWorkers });
  const workers = newWorkers.map((worker, index) => ({
    ...worker,
    id: getCyclicItem(createdWorkers, index).id,
    workType: worker.workTypeIndex === undefined ? undefined : workTypes[worker.workTypeIndex],
  }));
  return { ...context, today: getToday(context.clock), workers, convertCents };
}

async function seedFormerWorker(context: SeedContext, startDate: CalendarDate): Promise<void> {
  const baseRate = context.convertCents(260_000);
  const workers = await createWorkers(context, {
    workers: [{ name: 'Marek Nowak', role: 'Surveyor', payType: 'monthly', baseRate, startDate }],
  });
  await archiveWorkers(context, {
    workerIds: workers.map(({ id }) => id),
    endDate: addDays(startDate, 45),
  });
}

/** Fills an empty database through the real actions, with dates relative to today. */
export function seedData(
  context: DatabaseContext,
  { crew = SAMPLE_CREW, monthCount = 6 }: SeedOptions = {},
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { startDate } = getMonthDayRange([1], addMonths(getToday(context.clock), 1 - monthCount));
    await updateSettings(context, { businessName: 'Riverside Builders' });
    const seedContext = await seedCrew(context, crew, startDate);
    if (monthCount > 2) {
      await seedFormerWorker(seedContext, startDate);
    }
    for (let monthIndex = 0; monthIndex < monthCount; monthIndex++) {
      await seedMonth(seedContext, getMonthDayRange([1], addMonths(startDate, monthIndex)));
    }
    await seedEquipment(seedContext);
  });
}
