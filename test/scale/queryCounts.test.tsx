import { screen } from '@testing-library/react-native';

import { seedHistory } from '../../bench/seedHistory';
import { countStatements } from '../support/countStatements';
import { createTestDatabase } from '../support/createTestDatabase';
import { renderApp } from '../support/renderApp';

// Each step continues from the screen on which the previous one ended.
const LABELS_BY_STEP = {
  Workers: ['Workers'],
  'Worker detail': [/^Amina/],
  'Shift log': ['Back', 'Back', 'Shift log'],
  Piecework: ['Back', 'Piecework'],
  Tally: ['Tally'],
  Adjustments: ['Close', 'Back', 'Adjustments'],
  'Time sheet': ['Back', 'Time sheet'],
  Equipment: ['Back', 'Equipment'],
  'Log the day': ['Back', 'Log day', /^Save \d+ shifts/],
  'Payroll journal': ['Payroll journal'],
  'Period detail': [/^Jan 1 – 31/],
};

async function countStatementsByStep(workerCount) {
  const context = await createTestDatabase({ now: '2027-01-29T12:00:00Z' });
  await seedHistory(context, { workerCount, monthCount: 1 });
  let user;
  const counts = {
    Home: await countStatements(context, async () => (user = await renderApp(context))),
  };
  for (const [step, labels] of Object.entries(LABELS_BY_STEP)) {
    counts[step] = await countStatements(context, () => user.press(...labels));
  }
  screen.unmount();
  return counts;
}

it('runs as many statements on each screen for 200 workers as for 20', async () => {
  const expectedCounts = await countStatementsByStep(20);

  expect(Object.values(expectedCounts)).not.toContain(0);
  expect(await countStatementsByStep(200)).toEqual(expectedCounts);
});
