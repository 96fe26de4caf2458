import { addPayment } from '../../src/database/payments/addPayment';
import { carryDebts } from '../../src/database/payments/carryDebts';
import { deletePayments } from '../../src/database/payments/deletePayments';
import { payWorkersInFull } from '../../src/database/payments/payWorkersInFull';
import { restorePayments } from '../../src/database/payments/restorePayments';
import { revertCarryOver } from '../../src/database/payments/revertCarryOver';
import { closePeriod } from '../../src/database/payroll/closePeriod';
import { reopenPeriod } from '../../src/database/payroll/reopenPeriod';
import { changePeriodSchedule } from '../../src/database/periods/changePeriodSchedule';
import { ensureCurrentPeriod } from '../../src/database/periods/ensurePeriods';
import { updatePayRules } from '../../src/database/settings/updatePayRules';
import { addDays } from '../../src/domain/dates';
import { exportBackupBytes, restoreBackupBytes } from '../support/storage';

const listClosedPeriods = ({ tables }) => tables.period.filter(({ status }) => status === 'closed');

function listStartedLines({ payrolls, today }) {
  return payrolls
    .filter(({ period }) => period.startDate <= today)
    .flatMap(({ period, lines }) => lines.map((line) => ({ ...line, period })));
}

export const PERIOD_ACTIONS = {
  advanceClock: {
    weight: 3,
    run(context, { today, dayCount }) {
      context.clock.setTime(`${addDays(today, dayCount)}T12:00:00Z`);
      return ensureCurrentPeriod(context);
    },
  },
  close: {
    weight: 3,
    listTargets: ({ tables, today }) =>
      tables.period.filter(({ status, startDate }) => status === 'open' && startDate <= today),
    run: (context, _, { id }) => closePeriod(context, id),
  },
  reopen: {
    listTargets: listClosedPeriods,
    run: (context, _, { id }) => reopenPeriod(context, id),
  },
  reopenAndClose: {
    weight: 2,
    listTargets: listClosedPeriods,
    async run(context, _, { id }) {
      await reopenPeriod(context, id);
      await closePeriod(context, id);
    },
  },
  changeSchedule: {
    weight: 2,
    run: (context, { periodType, dayCount, date }) =>
      changePeriodSchedule(context, {
        periodType,
        periodStartDay: dayCount,
        periodAnchorDate: date,
      }),
  },
  changePayRules: {
    run: (context, { startMinute, dayCount, dayOffset }) =>
      updatePayRules(context, {
        overtimeAfterMinutes: startMinute + 1,
        overtimeMultiplierHundredths: 150 + dayOffset,
        workdaysPerMonth: dayCount,
        includeEarlierPeriods: dayOffset < 0,
      }),
  },
  addPayment: {
    listTargets: listStartedLines,
    run: (context, { amount }, { period, workerId }) =>
      addPayment(context, { id: context.generateId(), periodId: period.id, workerId, amount }),
  },
  payInFull: {
    listTargets: (state) => listStartedLines(state).filter(({ unpaidAmount }) => unpaidAmount > 0),
    run: (context, _, { period }) => payWorkersInFull(context, { periodId: period.id }),
    undo: (context, payments) =>
      deletePayments(
        context,
        payments.map(({ id }) => id),
      ),
  },
  deletePayment: {
    listTargets: ({ tables }) => tables.payment,
    run: (context, _, { id }) => deletePayments(context, [id]),
    undo: restorePayments,
  },
  carryDebts: {
    weight: 3,
    listTargets: (state) =>
      listStartedLines(state).filter(
        ({ period, owedAmount }) => period.status === 'closed' && owedAmount > 0,
      ),
    run: (context, _, { period, workerId }) =>
      carryDebts(context, { periodId: period.id, workerIds: [workerId] }),
    undo: revertCarryOver,
  },
  restoreBackup: {
    async run(context) {
      Object.assign(context, await restoreBackupBytes(context, await exportBackupBytes(context)));
    },
  },
};
