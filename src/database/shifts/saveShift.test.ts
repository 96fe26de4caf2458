import { getShift } from './getShift';
import { saveShift } from './saveShift';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import {
  insertAbsence,
  insertRate,
  insertShift,
  insertWorker,
  parseTime,
} from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { closePeriod } from '../payroll/closePeriod';
import { getPeriod } from '../periods/getPeriod';

async function createFixture({ timeZone, ...workerValues } = {}) {
  const context = await createTestDatabase({ timeZone });
  const { id: workerId } = await insertWorker(context, workerValues);
  function saveTimes(times, values) {
    const [startMinute, endMinute] = times.split('-').map(parseTime);
    return saveShift(context, {
      workerId,
      date: '2027-01-15',
      startMinute,
      endMinute,
      breakMinutes: 0,
      ...values,
    });
  }
  return { context, workerId, saveTimes };
}

describe('a new shift', () => {
  it('stores the worked minutes and the trimmed note', async () => {
    const { saveTimes } = await createFixture();

    const shift = await saveTimes('08:00-19:00', { breakMinutes: 60, note: ' Roof ' });

    expect(shift).toMatchObject({ workedMinutes: 600, note: 'Roof' });
  });

  it('belongs wholly to the period of its start date', async () => {
    const { context, saveTimes } = await createFixture();

    const { periodId } = await saveTimes('22:00-06:00', { date: '2027-01-31' });

    expect((await getPeriod(context, periodId)).endDate).toBe('2027-01-31');
  });

  it.each([
    ['2027-01-15', '11:00-14:00', '2027-01-15', '08:00', '12:00'],
    ['2027-01-15', '08:00-12:00', '2027-01-15', '08:00', '12:00'],
    ['2027-01-12', '04:00-07:00', '2027-01-11', '19:00', '05:00'],
    ['2027-01-31', '19:00-05:00', '2027-02-01', '04:00', '07:00'],
  ])('on %s at %s overlaps one on %s at %s-%s', async (date, times, storedDate, start, end) => {
    const { context, workerId, saveTimes } = await createFixture();
    await insertShift(context, { workerId, date: storedDate, start, end });

    await expect(saveTimes(times, { date })).rejects.toMatchObject({
      issue: { code: 'shiftOverlap', date: storedDate },
    });
  });

  it.each(['12:00-16:00', '04:00-08:00'])('at %s does not overlap 08:00-12:00', async (times) => {
    const { context, workerId, saveTimes } = await createFixture();
    await insertShift(context, { workerId, start: '08:00', end: '12:00' });

    expect((await saveTimes(times)).workedMinutes).toBe(240);
  });

  it('is saved above 16 hours once confirmed', async () => {
    const { saveTimes } = await createFixture();

    const shift = await saveTimes('08:00-08:00', { confirmations: { longShift: true } });

    expect(shift.workedMinutes).toBe(1440);
  });

  it('is rejected for an overlap before any question is asked', async () => {
    const { context, workerId, saveTimes } = await createFixture();
    await insertShift(context, { workerId });

    await expect(saveTimes('07:00-07:00')).rejects.toMatchObject({
      issue: { code: 'shiftOverlap' },
    });
  });

  it.each([
    ['clock', 480],
    ['elapsed', 420],
  ])('stores the %s minutes when they are chosen', async (clockChange, expectedMinutes) => {
    const { saveTimes } = await createFixture({ timeZone: 'Europe/Berlin' });

    const shift = await saveTimes('22:00-06:00', {
      date: '2027-03-27',
      confirmations: { clockChange },
    });

    expect(shift.workedMinutes).toBe(expectedMinutes);
  });

  it('offers to replace an absence on its date', async () => {
    const { context, workerId, saveTimes } = await createFixture();
    await insertAbsence(context, { workerId, kind: 'sick' });

    await expect(saveTimes('08:00-16:00')).rejects.toMatchObject({
      issue: { code: 'shiftOnAbsenceDate', date: '2027-01-15', kind: 'sick' },
    });
  });

  it('replaces only its own date of an absence', async () => {
    const { context, workerId, saveTimes } = await createFixture();
    const { groupId } = await insertAbsence(context, { workerId, date: '2027-01-14' });
    await insertAbsence(context, { workerId, groupId, date: '2027-01-15' });

    await saveTimes('08:00-16:00', { confirmations: { shiftOnAbsenceDate: true } });

    expect(await listColumn(context, 'absence', 'date')).toEqual(['2027-01-14']);
  });

  it('offers to move a later start date', async () => {
    const { saveTimes } = await createFixture({ startDate: '2027-01-18' });

    await expect(saveTimes('08:00-16:00')).rejects.toMatchObject({
      issue: { code: 'beforeEmploymentStart', date: '2027-01-15', startDate: '2027-01-18' },
    });
  });

  it('moves the start date once confirmed', async () => {
    const { context, saveTimes } = await createFixture({ startDate: '2027-01-18' });

    await saveTimes('08:00-16:00', { confirmations: { beforeEmploymentStart: true } });

    expect(await listColumn(context, 'rate', 'startDate')).toEqual(['2027-01-15']);
  });

  it('is rejected between two employments', async () => {
    const { context, workerId, saveTimes } = await createFixture({ endDate: '2027-01-10' });
    await insertRate(context, {
      workerId,
      payType: 'hourly',
      baseRate: 1000,
      startDate: '2027-01-20',
    });

    await expect(saveTimes('08:00-16:00')).rejects.toMatchObject({
      issue: { code: 'notEmployedOnDate' },
    });
  });

  it('is rejected for an archived worker', async () => {
    const { saveTimes } = await createFixture({ archivedAt: 1, endDate: '2027-01-20' });

    await expect(saveTimes('08:00-16:00')).rejects.toMatchObject({
      issue: { code: 'entryForArchivedWorker' },
    });
  });
});

describe('an edited shift', () => {
  it('does not overlap itself', async () => {
    const { context, workerId, saveTimes } = await createFixture();
    const { id: shiftId } = await insertShift(context, { workerId });

    await saveTimes('09:00-16:00', { shiftId });

    expect(await listColumn(context, 'shift', 'workedMinutes')).toEqual([420]);
  });

  it('keeps its minutes, without a question, when only the note changes', async () => {
    const { context, workerId, saveTimes } = await createFixture({ timeZone: 'Europe/Berlin' });
    const date = '2027-03-27';
    const { id: shiftId } = await insertShift(context, {
      workerId,
      date,
      end: '08:00',
      workedMinutes: 1380,
    });

    const shift = await saveTimes('08:00-08:00', { shiftId, date, note: 'Guard duty' });

    expect(shift).toMatchObject({ id: shiftId, workedMinutes: 1380, note: 'Guard duty' });
  });

  it('can belong to an archived worker', async () => {
    const { context, workerId, saveTimes } = await createFixture({ archivedAt: 1 });
    const { id: shiftId } = await insertShift(context, { workerId });

    expect((await saveTimes('08:00-12:00', { shiftId })).workedMinutes).toBe(240);
  });

  it('stays as it was when the edit is rejected', async () => {
    const { context, workerId, saveTimes } = await createFixture();
    const shift = await insertShift(context, { workerId });

    await expect(saveTimes('08:00-09:00', { shiftId: shift.id, breakMinutes: 60 })).rejects.toThrow(
      'shiftLengthInvalid',
    );

    expect(await getShift(context, shift.id)).toEqual(shift);
  });

  it.each([
    ['out of', '2027-01-15', '2027-02-01'],
    ['into', '2027-02-01', '2027-01-15'],
  ])('cannot move %s a closed period', async (_, storedDate, date) => {
    const { context, workerId, saveTimes } = await createFixture();
    const { periodId } = await insertShift(context, { workerId, date: '2027-01-04' });
    const { id: shiftId } = await insertShift(context, { workerId, date: storedDate });
    await closePeriod(context, periodId);

    await expect(saveTimes('08:00-16:00', { shiftId, date })).rejects.toMatchObject({
      issue: { code: 'periodClosed' },
    });
  });
});
