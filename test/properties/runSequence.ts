import { ACTIONS } from './sequenceArbitrary';
import { listPeriodPayrolls } from '../../src/database/payroll/listPeriodPayrolls';
import { createWorkers } from '../../src/database/workers/createWorkers';
import { updateWorker } from '../../src/database/workers/updateWorker';
import { getToday } from '../../src/domain/clock';
import { addDays } from '../../src/domain/dates';
import { ValidationError } from '../../src/domain/ValidationError';
import { DATABASE_NAME } from '../../src/storage/paths';
import { createIdGenerator } from '../support/createIdGenerator';
import { createTestDevice } from '../support/createTestDevice';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorkType,
} from '../support/insertRecords';
import { listStoredPeriods } from '../support/periodQueries';
import { insertEquipmentWithPhoto, readAllData, relaunch } from '../support/storage';

const WORKERS = [
  { name: 'Amina Yusuf', payType: 'hourly', baseRate: 1010, startDate: '2019-03-01' },
  { name: 'Bohdan Koval', payType: 'monthly', baseRate: 220_000, startDate: '2027-01-01' },
  { name: 'Emeka Obi', payType: 'daily', baseRate: 9000, startDate: '2026-06-01' },
];

async function createInitialContext() {
  const context = await relaunch({ ...createTestDevice(), generateId: createIdGenerator('id') });
  const [hourlyWorker, salariedWorker, dailyWorker] = await createWorkers(context, {
    workers: WORKERS,
  });
  await updateWorker(context, {
    ...WORKERS[2],
    workerId: dailyWorker.id,
    number: dailyWorker.number,
    rateChange: { payType: 'daily', baseRate: 9500, startDate: '2027-01-11' },
  });
  const { id: workTypeId } = await insertWorkType(context);
  await insertShift(context, { workerId: hourlyWorker.id, end: '19:00' });
  await insertAbsence(context, { workerId: salariedWorker.id });
  await insertPieceEntry(context, { workerId: hourlyWorker.id, workTypeId });
  await insertAdjustment(context, { workerId: dailyWorker.id, kind: 'advance', amount: 50_000 });
  await insertEquipmentWithPhoto(context);
  return context;
}

async function readState(context) {
  const periods = await listStoredPeriods(context);
  return {
    ...(await readAllData(context)),
    periods,
    payrolls: await listPeriodPayrolls(context, { periods }),
    today: getToday(context.clock),
  };
}

function resolveStep(step, { tables, today }) {
  return {
    ...step,
    tables,
    today,
    date: addDays(today, step.dayOffset),
    workerId: tables.worker[step.workerIndex % tables.worker.length].id,
    workerIds: tables.worker.filter(({ archivedAt }) => archivedAt === null).map(({ id }) => id),
  };
}

/** Returns whether the action was accepted. Any error but a ValidationError fails the test. */
async function runAction(context, { step, target, pendingUndos }) {
  const { run, undo } = ACTIONS[step.actionName];
  try {
    const result = await run(context, step, target);
    if (undo) {
      pendingUndos.add(() => undo(context, result));
    }
    return true;
  } catch (error) {
    if (error instanceof ValidationError) {
      return false;
    }
    throw error;
  }
}

/** Returns the states before and after each step. A step whose action has no target is skipped. */
export async function runSequence(steps) {
  const context = await createInitialContext();
  const pendingUndos = new Set();
  const transitions = [];
  let before = await readState(context);
  for (const step of steps) {
    const { listTargets = () => [null] } = ACTIONS[step.actionName];
    const targets = listTargets({ ...before, pendingUndos: [...pendingUndos] });
    if (targets.length > 0) {
      const target = targets[step.targetIndex % targets.length];
      pendingUndos.delete(target);
      const isAccepted = await runAction(context, {
        step: resolveStep(step, before),
        target,
        pendingUndos,
      });
      const after = await readState(context);
      transitions.push({ actionName: step.actionName, target, isAccepted, before, after });
      before = after;
    }
  }
  await context.device.sqlite.deleteDatabase(DATABASE_NAME);
  return transitions;
}
