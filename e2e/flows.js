const { confirmAlert, fill, pickTime, press, pressText } = require('./controls');

const TEN_HOUR_SHIFT = { start: '08:00', end: '19:00', breakLabel: '60 min' };
const RATE_LABELS = { Hourly: 'Rate per hour', Monthly: 'Salary per month' };

async function addWorker({ name = 'Amina Yusuf', payType = 'Hourly', rate = '10' } = {}) {
  await press('Workers', 'Add worker');
  await fill('Name', name);
  await press(payType);
  await fill(RATE_LABELS[payType], rate);
  await press('Save worker', 'Back');
}

async function submitShift({ start, end, breakLabel = 'None' }) {
  await press('Add shift');
  await pickTime('Start', start);
  await pickTime('End', end);
  await press(breakLabel, 'Save shift');
}

/** Ends on the Shift log. */
async function addWorkerWithShift(times = TEN_HOUR_SHIFT) {
  await addWorker();
  await press('Shift log');
  await submitShift(times);
}

async function submitAdjustment(kind, amount) {
  await pressText(kind);
  await press(`Add ${kind.toLowerCase()}`);
  if (amount) {
    await fill('Amount', amount);
  }
  await press(`Save ${kind.toLowerCase()}`);
}

function openCurrentPeriod() {
  return press('Payroll journal', /^\w+ 1 – \d+, (Open|Closed).*/);
}

async function closePeriodWithShift() {
  await addWorkerWithShift();
  await press('Back');
  await openCurrentPeriod();
  await press('Close period');
  await confirmAlert('Close period');
}

module.exports = {
  addWorker,
  addWorkerWithShift,
  closePeriodWithShift,
  openCurrentPeriod,
  submitAdjustment,
  submitShift,
};
