import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertAbsence, insertShift, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';

const NIGHT_TIMES = { start: '22:00', end: '05:00' };

let context;

beforeEach(async () => {
  context = await createTestDatabase();
});

/** The worker's previous shift is 08:00 to 16:00 on 14 January, unless `shiftValues` differ. */
async function insertCrewMember(name, shiftValues = {}) {
  const { id: workerId } = await insertWorker(context, { name });
  await insertShift(context, { workerId, date: '2027-01-14', ...shiftValues });
  return workerId;
}

async function insertCrew(workerCount) {
  for (let number = 1; number <= workerCount; number++) {
    await insertCrewMember(`Worker ${number}`);
  }
}

async function openBatch() {
  const user = await renderApp(context);
  await user.press('Log day');
  return user;
}

async function getMinutesByName(date = '2027-01-15') {
  const shifts = await context.database
    .selectFrom('shift')
    .innerJoin('worker', 'worker.id', 'shift.workerId')
    .select(['name', 'workedMinutes'])
    .where('date', '=', date)
    .execute();
  return Object.fromEntries(shifts.map(({ name, workedMinutes }) => [name, workedMinutes]));
}

const listAbsences = () => context.database.selectFrom('absence').selectAll().execute();

describe('Log the day', () => {
  it.each([1, 14, 200])('saves an unchanged day of %i workers in 2 taps', async (workerCount) => {
    await insertCrew(workerCount);
    const user = await openBatch();

    await user.press(/^Save \d+ shift/);

    expect(Object.keys(await getMinutesByName())).toHaveLength(workerCount);
    expect(user.tapCount).toBe(2);
  });

  it('saves a day with an absence in 2 more taps', async () => {
    await insertCrew(2);
    const user = await openBatch();

    await user.press('Worker 2', 'Sick', 'Save 1 shift and 1 absence');

    expect(await listAbsences()).toMatchObject([{ kind: 'sick', date: '2027-01-15' }]);
    expect(user.tapCount).toBe(4);
  });

  it('reverts shifts and absences with one Undo', async () => {
    await insertCrew(3);
    const user = await openBatch();

    await user.press('Worker 2', 'Leave', 'Save 2 shifts and 1 absence', 'Undo');

    expect([await getMinutesByName(), await listAbsences()]).toEqual([{}, []]);
  });

  it('selects every worker on a first day', async () => {
    await insertWorker(context, { name: 'Amina' });
    await insertWorker(context, { name: 'Hugo' });
    const user = await openBatch();

    await user.press('Save 2 shifts');

    expect(await getMinutesByName()).toEqual({ Amina: 480, Hugo: 480 });
  });

  it('shows logged and absent workers, and saves nothing for them', async () => {
    await insertShift(context, { workerId: await insertCrewMember('Amina') });
    await insertAbsence(context, { workerId: await insertCrewMember('Hugo'), kind: 'sick' });
    await openBatch();

    expect(screen.getByLabelText(/^Amina, .* 8.00 h, Logged$/)).toBeVisible();
    expect(screen.getByLabelText('Hugo, Absent, Sick')).toBeVisible();
    expect(screen.getByLabelText('Nothing to save')).toBeDisabled();
  });

  it('opens the second of two logged shifts', async () => {
    const workerId = await insertCrewMember('Amina');
    await insertShift(context, { workerId, end: '12:00' });
    await insertShift(context, { workerId, start: '13:00' });
    const user = await openBatch();

    await user.press('Amina', /^1:00/);

    expect(screen.getByLabelText('Start, 1:00 PM')).toBeVisible();
  });

  it('does not select an omitted worker when a saved day is opened again', async () => {
    await insertCrew(3);
    const user = await openBatch();

    await user.press('Shift for Worker 3', 'Save 2 shifts', 'Log day');

    expect(screen.getByLabelText('Shift for Worker 3')).not.toBeChecked();
  });

  it('selects the rest of the crew after one worker was logged separately', async () => {
    await insertCrew(2);
    await insertShift(context, { workerId: await insertCrewMember('Amina') });
    await openBatch();

    expect(screen.getByLabelText('Save 2 shifts')).toBeEnabled();
  });

  it('leaves a marked absence unchanged on Select all', async () => {
    await insertCrewMember('Amina');
    await insertCrewMember('Hugo', { date: '2027-01-12', end: '12:00' });
    const user = await openBatch();

    await user.press('Amina', 'Sick', 'Select all', 'Save 1 shift and 1 absence');

    expect(await getMinutesByName()).toEqual({ Hugo: 240 });
  });

  it('saves the workers that a search hides', async () => {
    await insertCrew(80);
    const user = await openBatch();

    await user.fill('Search by name or role', '77');
    await user.press('Shift for Worker 77', 'Save 79 shifts');

    expect(Object.keys(await getMinutesByName())).toHaveLength(79);
  });

  it('mounts a part of 200 rows, and re-renders only the toggled one', async () => {
    await insertCrew(200);
    const user = await openBatch();
    const getOtherRowProps = () => screen.getByLabelText('Shift for Worker 2').props;
    const initialProps = getOtherRowProps();

    await user.press('Shift for Worker 1');

    expect(getOtherRowProps() === initialProps).toBe(true);
    expect(screen.getAllByLabelText(/^Shift for/).length).toBeLessThan(40);
  });
});

describe('Log the day, with a day worker and a night worker', () => {
  let user;

  beforeEach(async () => {
    await insertCrewMember('Amina');
    await insertCrewMember('Hugo', NIGHT_TIMES);
    user = await openBatch();
  });

  it("keeps a worker's own times when the crew's times change", async () => {
    await user.pickTime('End', '18:00');
    await user.press('Save 2 shifts');

    expect(await getMinutesByName()).toEqual({ Amina: 600, Hugo: 420 });
  });

  it("gives every worker the crew's times on Same for all", async () => {
    await user.press('Same for all', 'Break', '30 min', 'Use these times', 'Save 2 shifts');

    expect(await getMinutesByName()).toEqual({ Amina: 450, Hugo: 450 });
  });

  it("resets one worker to the crew's times", async () => {
    await user.press('Hugo', 'Crew’s times', 'Save 2 shifts');

    expect(await getMinutesByName()).toEqual({ Amina: 480, Hugo: 480 });
  });

  it('changes the times of one worker', async () => {
    await user.press('Amina');
    await user.pickTime('End', '12:00');
    await user.press('Use these times', 'Save 2 shifts');

    expect(await getMinutesByName()).toEqual({ Amina: 240, Hugo: 420 });
  });

  it('shows a conflict on its row and saves nothing', async () => {
    await user.pickTime('Start', '04:00');
    await user.press('Same for all', 'Save 2 shifts');

    expect(screen.getByText(/^Overlaps this worker’s shift from 10:00/)).toBeVisible();
    expect(await getMinutesByName()).toEqual({});
  });

  it('saves the entered times once the conflicting worker is deselected', async () => {
    await user.pickTime('Start', '04:00');
    await user.press('Same for all', 'Save 2 shifts', 'Shift for Hugo', 'Save 1 shift');

    expect(await getMinutesByName()).toEqual({ Amina: 720 });
  });

  it('saves on the picked date', async () => {
    await user.pickDate('Today', '2027-01-18');
    await user.press('Save 2 shifts');

    expect(await getMinutesByName('2027-01-18')).toEqual({ Amina: 480, Hugo: 420 });
  });

  it('keeps the edits when another date fails to load', async () => {
    await user.press('Shift for Hugo');
    context.device.faults.failWhen((operation) => operation.includes('from "shift"'));
    await user.press('Next day');
    context.device.faults.reset();

    await user.press('Retry', 'Save 1 shift');

    expect(await getMinutesByName('2027-01-16')).toEqual({ Amina: 480 });
  });

  it('asks before discarding edits', async () => {
    await user.press('Shift for Hugo', 'Close');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  it('keeps the times in a sheet when the user declines to discard them', async () => {
    await user.press('Amina');
    await user.pickTime('End', '12:00');

    await user.press('Close', 'Keep editing');

    expect(screen.getByLabelText('End, 12:00 PM')).toBeOnTheScreen();
  });

  it('closes without asking after only the date changed', async () => {
    await user.press('Previous day', 'Close');

    expect(screen.getByText('Nothing logged yet')).toBeVisible();
  });
});
