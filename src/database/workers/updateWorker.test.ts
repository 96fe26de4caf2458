import { getWorker } from './getWorker';
import { listWorkers } from './listWorkers';
import { updateWorker } from './updateWorker';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { createTestFormatter } from '../../../test/support/createTestFormatter';
import { insertRate, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listRateRows } from '../../../test/support/listRateRows';
import { closePeriodOn, listBasePay } from '../../../test/support/periodQueries';
import { describeError } from '../../i18n/errors/describeError';

/** Submits the stored values with `changes`, as the form does. */
async function submitUpdate(context, workerId, changes) {
  const worker = await getWorker(context, { workerId });
  await updateWorker(context, { ...worker, workerId, ...changes });
}

function changeHourlyRate(context, workerId, baseRate, startDate) {
  return submitUpdate(context, workerId, {
    rateChange: { payType: 'hourly', baseRate, startDate },
  });
}

describe('updateWorker', () => {
  it('changes the details of a worker with closed pay', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { payType: 'monthly' });
    await closePeriodOn(context, '2027-01-15');
    const details = { name: 'Amina Obi', role: 'Mason', phoneNote: '0700 000', number: 12 };

    await submitUpdate(context, id, details);

    expect(await getWorker(context, { workerId: id })).toMatchObject(details);
  });

  it('rejects the number of another worker', async () => {
    const context = await createTestDatabase();
    await insertWorker(context, { name: 'Bohdan Koval', number: 7 });
    const { id } = await insertWorker(context);

    await expect(submitUpdate(context, id, { number: 7 })).rejects.toMatchObject({
      issue: { code: 'workerNumberTaken', workerName: 'Bohdan Koval' },
    });
  });

  it('pays 1,500.00 + 1,760.00 for a raise from 3,100.00 to 3,410.00 on 16 January', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { payType: 'monthly', baseRate: 310_000 });

    await submitUpdate(context, id, {
      rateChange: { payType: 'monthly', baseRate: 341_000, startDate: '2027-01-16' },
    });

    expect(await listBasePay(context, id)).toEqual([326_000]);
  });

  it('replaces the rates since the chosen date and keeps a scheduled one', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context);
    await changeHourlyRate(context, id, 1200, '2027-01-10');
    await changeHourlyRate(context, id, 1500, '2027-03-01');

    await changeHourlyRate(context, id, 1300, '2027-01-05');

    expect(await listRateRows(context, id)).toEqual([
      ['2027-01-01', '2027-01-04', 1000],
      ['2027-01-05', '2027-02-28', 1300],
      ['2027-03-01', null, 1500],
    ]);
  });

  it('keeps reporting today’s rate until a scheduled change starts', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context);

    await changeHourlyRate(context, id, 1500, '2027-03-01');

    expect(await listWorkers(context)).toMatchObject([
      { startDate: '2027-01-01', rate: { baseRate: 1000 } },
    ]);
  });

  it('changes the first rate of a worker who has not started', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context, { startDate: '2027-02-01' });

    await changeHourlyRate(context, id, 1200, '2027-01-15');

    expect(await listRateRows(context, id)).toEqual([['2027-02-01', null, 1200]]);
  });

  it('adds no row for unchanged terms', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context);

    await changeHourlyRate(context, id, 1000, '2027-01-15');

    expect(await listRateRows(context, id)).toEqual([['2027-01-01', null, 1000]]);
  });

  it('saves nothing when the rate change would alter a closed period', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId });
    await closePeriodOn(context, '2027-01-15');
    const rateChange = { payType: 'hourly', baseRate: 1200, startDate: '2027-01-15' };

    await expect(
      submitUpdate(context, workerId, { name: 'Amina Obi', rateChange }),
    ).rejects.toMatchObject({ issue: { code: 'closedPayChanged' } });
    expect(await getWorker(context, { workerId })).toMatchObject({
      name: 'Amina Yusuf',
      rates: [{ baseRate: 1000 }],
    });
  });

  it('drops the rates that end before a later start date', async () => {
    const context = await createTestDatabase();
    const { id } = await insertWorker(context);
    await changeHourlyRate(context, id, 1200, '2027-01-10');

    await submitUpdate(context, id, { startDate: '2027-01-12' });

    expect(await listRateRows(context, id)).toEqual([['2027-01-12', null, 1200]]);
  });

  it('rejects a start date after a shift and names the worker and the date', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context);
    await insertShift(context, { workerId, date: '2027-01-04' });

    const error = await submitUpdate(context, workerId, { startDate: '2027-01-05' }).catch(
      (error) => error,
    );

    expect(describeError(error, createTestFormatter())).toBe(
      'Amina Yusuf has work logged on Jan 4, 2027. The employment dates must include that day.',
    );
  });

  it('rejects a rehire date within the previous employment', async () => {
    const context = await createTestDatabase();
    const { id: workerId } = await insertWorker(context, { endDate: '2027-01-05' });
    await insertRate(context, {
      workerId,
      payType: 'hourly',
      baseRate: 1200,
      startDate: '2027-01-12',
    });

    await expect(
      submitUpdate(context, workerId, { startDate: '2027-01-05' }),
    ).rejects.toMatchObject({ issue: { code: 'rateOverlap', startDate: '2027-01-01' } });
  });

  it('rejects a deleted worker', async () => {
    const context = await createTestDatabase();

    await expect(submitUpdate(context, 'deleted', { name: 'Amina Obi' })).rejects.toMatchObject({
      issue: { code: 'recordDeleted' },
    });
  });
});
