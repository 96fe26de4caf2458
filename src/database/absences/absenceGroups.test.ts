import { createAbsences } from './createAbsences';
import { deleteAbsenceGroup, restoreAbsenceGroup } from './deleteAbsenceGroup';
import { getAbsenceGroup } from './getAbsenceGroup';
import { updateAbsenceGroup } from './updateAbsenceGroup';
import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { listColumn } from '../../../test/support/listColumn';
import { closePeriodOn } from '../../../test/support/periodQueries';
import { saveShift } from '../shifts/saveShift';

let context;
let workerId;
let groupId;

const listRows = () => context.database.selectFrom('absence').selectAll().orderBy('date').execute();
const listDates = () => listColumn(context, 'absence', 'date');

async function editGroup(values) {
  await updateAbsenceGroup(context, { ...(await getAbsenceGroup(context, groupId)), ...values });
}

// Leave on 29 January and on 1, 2 and 3 February.
beforeEach(async () => {
  context = await createTestDatabase();
  workerId = (await insertWorker(context)).id;
  await createAbsences(context, {
    workerIds: [workerId],
    startDate: '2027-01-29',
    dayTenths: 35,
    kind: 'leave',
  });
  [groupId] = await listColumn(context, 'absence', 'groupId');
});

describe('an absence group in open periods', () => {
  it('moves to other dates as a whole', async () => {
    await editGroup({ startDate: '2027-01-28', dayTenths: 20 });

    expect(await listDates()).toEqual(['2027-01-28', '2027-01-29']);
  });

  it('stays editable after the worker left', async () => {
    await context.database.updateTable('worker').set({ archivedAt: 1 }).execute();
    await context.database.updateTable('rate').set({ endDate: '2027-01-10' }).execute();

    await editGroup({ dayTenths: 10 });

    expect(await listDates()).toEqual(['2027-01-29']);
  });

  it('is deleted as a whole from either period', async () => {
    await deleteAbsenceGroup(context, { groupId, startDate: '2027-02-01' });

    expect(await getAbsenceGroup(context, groupId)).toBeNull();
  });

  it('is restored unchanged', async () => {
    const expectedRows = await listRows();
    const absences = await deleteAbsenceGroup(context, { groupId, startDate: '2027-01-29' });

    await restoreAbsenceGroup(context, absences);

    expect(await listRows()).toEqual(expectedRows);
  });

  it('is not restored over a new shift', async () => {
    const absences = await deleteAbsenceGroup(context, { groupId, startDate: '2027-01-29' });
    await insertShift(context, { workerId, date: '2027-02-02' });

    await expect(restoreAbsenceGroup(context, absences)).rejects.toThrow('absenceOnShiftDate');
  });
});

describe('an absence group that lost a date to a shift', () => {
  beforeEach(() =>
    saveShift(context, {
      workerId,
      date: '2027-02-01',
      startMinute: 480,
      endMinute: 960,
      breakMinutes: 0,
      confirmations: { shiftOnAbsenceDate: true },
    }),
  );

  it('keeps its dates when the kind changes', async () => {
    await editGroup({ kind: 'sick' });

    expect(await listRows()).toMatchObject([
      { date: '2027-01-29', kind: 'sick', dayTenths: 10 },
      { date: '2027-02-02', kind: 'sick', dayTenths: 10 },
      { date: '2027-02-03', kind: 'sick', dayTenths: 5 },
    ]);
  });

  it('can be shortened', async () => {
    await editGroup({ dayTenths: 20 });

    expect(await listDates()).toEqual(['2027-01-29', '2027-02-02']);
  });
});

describe('an absence group that starts in a closed period', () => {
  beforeEach(() => closePeriodOn(context, '2027-01-29'));

  it('opens with its open part', async () => {
    expect(await getAbsenceGroup(context, groupId)).toMatchObject({
      startDate: '2027-02-01',
      dayTenths: 25,
      lockedDays: [{ date: '2027-01-29', dayTenths: 10 }],
    });
  });

  it('changes no value when it is opened and saved', async () => {
    const expectedRows = await listRows();

    await editGroup({});

    expect(await listRows()).toEqual(expectedRows);
  });

  it('applies an edit to the open part only', async () => {
    await editGroup({ kind: 'sick', dayTenths: 10 });

    expect(await listRows()).toMatchObject([
      { date: '2027-01-29', kind: 'leave', groupId },
      { date: '2027-02-01', kind: 'sick', groupId: expect.not.stringContaining(groupId) },
    ]);
  });

  it('keeps the closed part when the open part is deleted', async () => {
    await deleteAbsenceGroup(context, { groupId, startDate: '2027-02-01' });

    expect(await listDates()).toEqual(['2027-01-29']);
  });

  it('rejects deletion of the closed part', async () => {
    await expect(deleteAbsenceGroup(context, { groupId, startDate: '2027-01-29' })).rejects.toThrow(
      'periodClosed',
    );
  });

  it('rejects an edit once all of it is closed', async () => {
    await closePeriodOn(context, '2027-02-01');

    await expect(editGroup({ startDate: '2027-03-01' })).rejects.toThrow('periodClosed');
  });
});
