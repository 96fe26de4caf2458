// Each flow starts and ends on Home, unless its name or comment says otherwise. `user` is the result of
// renderApp or of the browser's openApp.

const RATE_LABELS = { Hourly: 'Rate per hour', Daily: 'Rate per day', Monthly: 'Salary per month' };

export async function addWorker(
  user,
  { name = 'Amina Yusuf', payType = 'Hourly', rate = '10' } = {},
) {
  await user.press('Workers', 'Add worker');
  await user.fill('Name', name);
  await user.press(payType);
  await user.fill(RATE_LABELS[payType], rate);
  await user.press('Save worker', 'Back');
}

/** Starts and ends on the Shift log. */
export async function submitShift(user, { start, end, breakLabel = 'None' }) {
  await user.press('Add shift');
  await user.pickTime('Start', start);
  await user.pickTime('End', end);
  await user.press(breakLabel, 'Save shift');
}

export async function addShift(user, times) {
  await user.press('Shift log');
  await submitShift(user, times);
  await user.press('Back');
}

/** Adds the first work type, "Brick laying" at 3.50 per m², inline. */
export async function addBrickLaying(user, quantity) {
  await user.press('Piecework', 'Add entry', 'Work type');
  await user.fill('Name', 'Brick laying');
  await user.press('m²');
  await user.fill('Unit price', '3.50');
  await user.press('Save work type');
  await user.fill('Quantity', quantity);
  await user.press('Save entry', 'Back');
}

/** `kind` is Bonus, Fine or Advance. */
export async function addAdjustment(user, kind, amount) {
  await user.press('Adjustments', kind, `Add ${kind.toLowerCase()}`);
  await user.fill('Amount', amount);
  await user.press(`Save ${kind.toLowerCase()}`, 'Back');
}

export async function addEquipment(user, { name, location, workerName }) {
  await user.press('Equipment', 'Add item');
  await user.fill('Name', name);
  await user.fill('Location', location);
  await user.press('Responsible worker', workerName, 'Save item', 'Back');
}

/** Starts and ends on the item's detail screen. */
export async function submitHandover(user, { location, workerName }) {
  await user.press('Move / hand over');
  await user.fill('Location', location);
  await user.press('Responsible worker', workerName, 'Save move');
}

export function openCurrentPeriod(user) {
  return user.press('Payroll journal', /^\w+ 1 – \d+, (Open|Closed)/);
}
