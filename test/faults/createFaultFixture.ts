import { addPayment } from '../../src/database/payments/addPayment';
import { carryDebts } from '../../src/database/payments/carryDebts';
import { createIdGenerator } from '../support/createIdGenerator';
import { createTestDevice } from '../support/createTestDevice';
import {
  insertAbsence,
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../support/insertRecords';
import { closePeriodOn } from '../support/periodQueries';
import { saveTestEquipment } from '../support/saveTestEquipment';
import { relaunch } from '../support/storage';

/** Both workers owe 50.00 for December, and the first one's debt is carried to January. */
async function closeDecember(context, workerIds) {
  for (const workerId of workerIds) {
    await insertAdjustment(context, {
      workerId,
      kind: 'advance',
      amount: 5000,
      date: '2026-12-30',
    });
  }
  const { id: periodId } = await closePeriodOn(context, '2026-12-30');
  await carryDebts(context, { periodId, workerIds: [workerIds[0]] });
  return periodId;
}

/** January is open. The first worker has one record of each kind; the second starts on the 20th. */
export async function createFaultFixture() {
  const context = await relaunch({
    ...createTestDevice(),
    generateId: createIdGenerator('stored'),
  });
  const { id: workerId } = await insertWorker(context);
  const laterWorker = await insertWorker(context, { payType: 'monthly', startDate: '2027-01-20' });
  const workerIds = [workerId, laterWorker.id];
  const { id: workTypeId } = await insertWorkType(context);
  const { id: shiftId, periodId } = await insertShift(context, { workerId });
  await addPayment(context, { id: 'payment', periodId, workerId, amount: 100 });
  const ids = {
    workerId,
    workerIds,
    laterWorkerId: laterWorker.id,
    workTypeId,
    shiftId,
    periodId,
    paymentId: 'payment',
    closedPeriodId: await closeDecember(context, workerIds),
    pieceEntryId: (await insertPieceEntry(context, { workerId, workTypeId })).id,
    adjustmentId: (
      await insertAdjustment(context, { workerId, kind: 'bonus', amount: 100, date: '2027-02-10' })
    ).id,
    groupId: (await insertAbsence(context, { workerId, date: '2027-01-14' })).groupId,
    equipmentIds: [
      await saveTestEquipment(context),
      await saveTestEquipment(context, { code: 'T-015' }),
    ],
  };
  return { context, ids };
}
