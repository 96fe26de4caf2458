import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  ADD_BUTTON,
  createCrew,
  listStoredEntries,
  openQuickEntry,
} from '../../../test/support/quickPieceEntry';

/** Fires every press before any render or save can run. */
function pressWithoutRender(...labels) {
  const controls = labels.map((label) => screen.getByLabelText(label));
  act(() => controls.forEach((control) => fireEvent.press(control)));
}

const failInserts = ({ device }) =>
  device.faults.failWhen((operation) => operation.includes('insert into'));

describe('Quick piece entry save queue', () => {
  it('saves each entry of a burst once, despite double taps on Add', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    const addButton = 'Choose a worker';

    pressWithoutRender(
      /^Amina/,
      '1',
      '2',
      addButton,
      addButton,
      /^Hugo/,
      '9',
      addButton,
      addButton,
      '7',
    );
    await user.waitUntilIdle();

    expect(await listStoredEntries(context)).toEqual(['#1: 12', '#2: 9']);
    expect(screen.getByLabelText('Quantity, 7 m², $24.50')).toBeVisible();
  });

  it('does not credit the previous worker when none is chosen', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);

    await user.press('Amina Yusuf', '3', ADD_BUTTON, '4', 'Choose a worker');

    expect(await listStoredEntries(context)).toEqual(['#1: 3']);
  });

  it('keeps the digits of a failed save', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    failInserts(context);

    await user.press('Amina Yusuf', ...'12', ADD_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save — storage full or busy/);
    expect(screen.getByLabelText('Quantity, 12 m², $42.00')).toBeVisible();
  });

  it('retries a failed entry once, for its own worker, after a later entry', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    failInserts(context);
    await user.press('Amina Yusuf', ...'12', ADD_BUTTON);
    context.device.faults.reset();

    await user.press('Hugo Pereira', '8', ADD_BUTTON);
    pressWithoutRender('Retry', 'Retry');
    await user.waitUntilIdle();

    expect(await listStoredEntries(context)).toEqual(['#1: 12', '#2: 8']);
  });

  it('keeps every entry of a burst that fails, and the digits typed after it', async () => {
    const { context } = await createCrew();
    const user = await openQuickEntry(context);
    failInserts(context);
    pressWithoutRender(
      /^Amina/,
      '5',
      'Choose a worker',
      /^Hugo/,
      '6',
      'Choose a worker',
      /^Hugo/,
      '7',
    );
    await user.waitUntilIdle();
    context.device.faults.reset();

    await user.press('Retry', 'Retry', ADD_BUTTON);

    expect(await listStoredEntries(context)).toEqual(['#1: 5', '#2: 6', '#2: 7']);
  });
});
