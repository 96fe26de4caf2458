import { resolveOpenPeriods } from '../../src/database/periods/resolveOpenPeriods';
import { multiplyAndRound } from '../../src/domain/money';

// These functions write rows directly, so a test depends only on the action that it exercises.

/** Converts `HH:MM` to minutes from midnight. */
export function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function insertRow({ database, generateId }, table, values) {
  return database
    .insertInto(table)
    .values({ id: generateId(), ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function insertEntry(context, table, { date = '2027-01-15', ...values }) {
  const periodId = (await resolveOpenPeriods(context, [date])).get(date).id;
  return insertRow(context, table, {
    periodId,
    date,
    createdAt: context.clock.getTime(),
    ...values,
  });
}

export function insertRate(context, values) {
  return insertRow(context, 'rate', values);
}

/** The default worker earns 10.00 an hour from 1 January 2027. */
export async function insertWorker(
  context,
  { payType = 'hourly', baseRate = 1000, startDate = '2027-01-01', endDate = null, ...values } = {},
) {
  const { lastNumber } = await context.database
    .selectFrom('worker')
    .select(({ fn }) => fn.max('number').as('lastNumber'))
    .executeTakeFirstOrThrow();
  const worker = await insertRow(context, 'worker', {
    number: (lastNumber ?? 0) + 1,
    name: 'Amina Yusuf',
    createdAt: context.clock.getTime(),
    ...values,
  });
  await insertRate(context, { workerId: worker.id, payType, baseRate, startDate, endDate });
  return worker;
}

export function insertWorkType(context, values = {}) {
  return insertRow(context, 'workType', {
    name: 'Brick laying',
    unit: 'm2',
    unitPrice: 350,
    ...values,
  });
}

export function insertShift(
  context,
  { start = '08:00', end = '16:00', breakMinutes = 0, ...values },
) {
  const startMinute = parseTime(start);
  const endMinute = parseTime(end);
  const workedMinutes = ((endMinute - startMinute + 1440) % 1440 || 1440) - breakMinutes;
  return insertEntry(context, 'shift', {
    startMinute,
    endMinute,
    breakMinutes,
    workedMinutes,
    ...values,
  });
}

export function insertPieceEntry(
  context,
  { quantityThousandths = 12_500, unitPrice = 350, ...values },
) {
  const amount = multiplyAndRound([quantityThousandths, unitPrice], 1000);
  return insertEntry(context, 'pieceEntry', { quantityThousandths, unitPrice, amount, ...values });
}

export function insertAdjustment(context, values) {
  return insertEntry(context, 'adjustment', values);
}

export function insertAbsence(context, values) {
  return insertEntry(context, 'absence', {
    groupId: context.generateId(),
    kind: 'unexcused',
    dayTenths: 10,
    ...values,
  });
}
