import { createAbsences } from '../../src/database/absences/createAbsences';
import { updateAbsenceGroup } from '../../src/database/absences/updateAbsenceGroup';
import {
  createAdjustments,
  updateAdjustment,
} from '../../src/database/adjustments/saveAdjustments';
import { revertEntryChanges } from '../../src/database/entries/revertEntryChanges';
import { moveEquipment } from '../../src/database/equipment/moveEquipment';
import { addPayment } from '../../src/database/payments/addPayment';
import { carryDebts } from '../../src/database/payments/carryDebts';
import { deletePayments } from '../../src/database/payments/deletePayments';
import { payWorkersInFull } from '../../src/database/payments/payWorkersInFull';
import { closePeriod } from '../../src/database/payroll/closePeriod';
import { reopenPeriod } from '../../src/database/payroll/reopenPeriod';
import { changePeriodSchedule } from '../../src/database/periods/changePeriodSchedule';
import { savePieceEntry } from '../../src/database/piecework/savePieceEntry';
import { updatePayRules } from '../../src/database/settings/updatePayRules';
import { deleteShift } from '../../src/database/shifts/deleteShift';
import { saveShift } from '../../src/database/shifts/saveShift';
import { saveShiftBatch } from '../../src/database/shifts/saveShiftBatch';
import { archiveWorkers } from '../../src/database/workers/archiveWorkers';
import { createWorkers } from '../../src/database/workers/createWorkers';
import { updateWorker } from '../../src/database/workers/updateWorker';
import { saveWorkType } from '../../src/database/workTypes/saveWorkType';
import { DEFAULT_PAY_RULES } from '../../src/domain/settings';
import { storePhoto } from '../../src/storage/photos';
import { saveTestEquipment } from '../support/saveTestEquipment';

// On this date the first worker is absent and the second has not started, so a save writes more.
const date = '2027-01-14';
const confirmations = { beforeEmploymentStart: true, shiftOnAbsenceDate: true };
const TIMES = { startMinute: 480, endMinute: 1020, breakMinutes: 60 };
const LEAVE = { startDate: '2027-02-26', dayTenths: 25, kind: 'leave' };
const ADVANCE = { date: '2027-03-01', kind: 'advance', amount: 5000 };
const SALARY = { payType: 'monthly', baseRate: 310_000, startDate: date };

/** Each action takes the `context` and the `ids` of `createFaultFixture`. */
export const WRITE_ACTIONS = {
  'saving a shift': (context, { workerId }) =>
    saveShift(context, { ...TIMES, workerId, date, confirmations }),
  'editing a shift': (context, { workerId, shiftId }) =>
    saveShift(context, { ...TIMES, workerId, shiftId, date: '2027-03-01' }),
  'deleting a shift': (context, { shiftId }) => deleteShift(context, shiftId),
  'saving a piece entry': (context, { laterWorkerId: workerId, workTypeId }) =>
    savePieceEntry(context, {
      workerId,
      workTypeId,
      date,
      quantityThousandths: 1150,
      confirmations,
    }),
  'editing a piece entry': (context, { workerId, workTypeId, pieceEntryId }) =>
    savePieceEntry(context, {
      workerId,
      workTypeId,
      pieceEntryId,
      date,
      quantityThousandths: 1150,
    }),
  'editing an adjustment': (context, { workerId, adjustmentId }) =>
    updateAdjustment(context, { ...ADVANCE, workerId, adjustmentId }),
  'editing an absence': (context, { workerId, groupId }) =>
    updateAbsenceGroup(context, { ...LEAVE, workerId, groupId }),
  'saving a work type': (context) =>
    saveWorkType(context, { name: 'Tiling', unit: 'm2', unitPrice: 800 }),
  'changing a rate': (context, { workerId }) =>
    updateWorker(context, {
      workerId,
      name: 'Amina Obi',
      number: 1,
      startDate: '2027-01-01',
      rateChange: SALARY,
    }),
  'saving equipment with a photo': async (context, { equipmentIds: [equipmentId] }) => {
    const services = { ...context.device, generateId: context.generateId };
    const photoFileName = await storePhoto(services, 'file:///camera/1.jpg');
    await saveTestEquipment(context, { equipmentId, photoFileName, location: 'Warehouse' });
  },
  'a batch of shifts': (context, { workerId, laterWorkerId }) =>
    saveShiftBatch(context, {
      date,
      shifts: [{ ...TIMES, workerId }],
      absences: [{ workerId: laterWorkerId, kind: 'sick' }],
      confirmations,
    }),
  'a batch of advances': (context, { workerIds }) =>
    createAdjustments(context, { ...ADVANCE, workerIds }),
  'a batch of absences': (context, { workerIds }) =>
    createAbsences(context, { ...LEAVE, workerIds }),
  'a batch of new workers': (context) =>
    createWorkers(context, { workers: ['Hugo', 'Emeka'].map((name) => ({ ...SALARY, name })) }),
  'a batch archive': (context, { workerIds }) =>
    archiveWorkers(context, { workerIds, endDate: '2027-01-25' }),
  'a batch handover': (context, { equipmentIds, workerId }) =>
    moveEquipment(context, { equipmentIds, responsibleWorkerId: workerId }),
  'a batch of payments': (context, { periodId }) => payWorkersInFull(context, { periodId }),
  'undoing a batch': (context, { shiftId, adjustmentId }) =>
    revertEntryChanges(context, { insertedIds: { shift: [shiftId], adjustment: [adjustmentId] } }),
  'saving a payment': (context, { closedPeriodId: periodId, workerId }) =>
    addPayment(context, { id: 'new-payment', periodId, workerId, amount: 100 }),
  'deleting a payment': (context, { paymentId }) => deletePayments(context, [paymentId]),
  Close: (context, { periodId }) => closePeriod(context, periodId),
  Reopen: (context, { closedPeriodId }) => reopenPeriod(context, closedPeriodId),
  'carrying a debt': (context, { closedPeriodId: periodId, laterWorkerId: workerId }) =>
    carryDebts(context, { periodId, workerIds: [workerId] }),
  'changing the period length': (context) =>
    changePeriodSchedule(context, {
      periodType: 'weekly',
      periodStartDay: 1,
      periodAnchorDate: date,
    }),
  'changing the pay rules': (context) =>
    updatePayRules(context, {
      ...DEFAULT_PAY_RULES,
      workdaysPerMonth: 26,
      includeEarlierPeriods: true,
    }),
};
