import { screen } from '@testing-library/react-native';

import { createTestDatabase } from '../support/createTestDatabase';
import {
  insertAdjustment,
  insertPieceEntry,
  insertShift,
  insertWorker,
  insertWorkType,
} from '../support/insertRecords';
import { renderApp } from '../support/renderApp';

async function openForm(...labels) {
  const context = await createTestDatabase();
  const { id: workerId } = await insertWorker(context);
  await insertShift(context, { workerId });
  await insertPieceEntry(context, { workerId, workTypeId: (await insertWorkType(context)).id });
  await insertAdjustment(context, { workerId, kind: 'bonus', amount: 5000 });
  const user = await renderApp(context);
  await user.press(...labels);
  return user;
}

// Every render of a row creates a new props object.
const getRowProps = () =>
  screen.getAllByLabelText(/^Amina Yusuf/, { includeHiddenElements: true })[0].props;

describe('Typing in a form', () => {
  it.each([
    ['Workers', 'Add worker', 'Name'],
    ['Shift log', 'Amina Yusuf', /^Note/],
    ['Piecework', 'Amina Yusuf', /^Quantity/],
    ['Adjustments', 'Amina Yusuf', /^Amount/],
  ])('does not re-render the row of %s', async (listLabel, formLabel, fieldLabel) => {
    const user = await openForm(listLabel, formLabel);
    const initialProps = getRowProps();

    await user.fill(fieldLabel, '12');

    expect(getRowProps() === initialProps).toBe(true);
  });
});
