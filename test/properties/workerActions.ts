import {
  archiveWorkers,
  rehireWorker,
  revertWorkerArchive,
} from '../../src/database/workers/archiveWorkers';
import { correctRate, deleteRate } from '../../src/database/workers/correctRate';
import { createWorkers } from '../../src/database/workers/createWorkers';
import { deleteWorkers, restoreWorkers } from '../../src/database/workers/deleteWorkers';
import { replaceRateHistories } from '../../src/database/workers/editRateHistories';
import { getWorker } from '../../src/database/workers/getWorker';
import { updateWorker } from '../../src/database/workers/updateWorker';

const ADDED_WORKER_NAME = 'Hugo Pereira';

function createRateChange({ payType, amount, date }) {
  return { payType, baseRate: amount, startDate: date };
}

async function editWorker(context, workerId, changes) {
  await updateWorker(context, {
    ...(await getWorker(context, { workerId })),
    workerId,
    ...changes,
  });
}

export const WORKER_ACTIONS = {
  addWorker: {
    run: (context, step) =>
      createWorkers(context, { workers: [{ ...createRateChange(step), name: ADDED_WORKER_NAME }] }),
  },
  deleteWorker: {
    weight: 2,
    // The initial workers stay, so that every step has a worker to select.
    listTargets: ({ tables }) => tables.worker.filter(({ name }) => name === ADDED_WORKER_NAME),
    run: (context, _, { id }) => deleteWorkers(context, { workerIds: [id] }),
    undo: restoreWorkers,
  },
  changeRate: {
    weight: 2,
    run: (context, step) =>
      editWorker(context, step.workerId, { rateChange: createRateChange(step) }),
  },
  changeStartDate: {
    run: (context, { workerId, date }) => editWorker(context, workerId, { startDate: date }),
  },
  correctRate: {
    weight: 2,
    listTargets: ({ tables }) => tables.rate,
    run: (context, step, rate) =>
      correctRate(context, {
        ...rate,
        ...createRateChange(step),
        rateId: rate.id,
        startDate: step.dayOffset < 0 ? step.date : rate.startDate,
      }),
    undo: replaceRateHistories,
  },
  deleteRate: {
    listTargets: ({ tables }) => tables.rate.filter(({ endDate }) => endDate !== null),
    run: (context, _, { id, workerId }) => deleteRate(context, { workerId, rateId: id }),
    undo: replaceRateHistories,
  },
  archiveWorker: {
    run: (context, { workerId, date }) =>
      archiveWorkers(context, { workerIds: [workerId], endDate: date }),
    undo: revertWorkerArchive,
  },
  rehireWorker: {
    weight: 3,
    listTargets: ({ tables }) => tables.worker.filter(({ archivedAt }) => archivedAt !== null),
    run: (context, { date }, { id }) => rehireWorker(context, { workerId: id, startDate: date }),
  },
};
