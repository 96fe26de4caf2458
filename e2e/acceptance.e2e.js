/* global afterAll, beforeAll, beforeEach, describe, device, it */
const { execFileSync } = require('node:child_process');

const {
  confirmAlert,
  deleteRow,
  expectLabel,
  expectText,
  fill,
  press,
  pressText,
  scrollToBottom,
} = require('./controls');
const {
  addWorker,
  addWorkerWithShift,
  closePeriodWithShift,
  openCurrentPeriod,
  submitAdjustment,
  submitShift,
} = require('./flows');

const isAndroid = () => device.getPlatform() === 'android';

function runAndroidCommand(command) {
  if (isAndroid()) {
    execFileSync('adb', ['-s', device.id, 'shell', command]);
  }
}

// Detox grants every Android permission at install, and revoking one ends the app's process.
async function denyCamera() {
  const permission = 'com.payrolltracking.app android.permission.CAMERA';
  await device.terminateApp();
  runAndroidCommand(`pm revoke ${permission}`);
  runAndroidCommand(`pm set-permission-flags ${permission} user-fixed`);
  await device.launchApp({ newInstance: true, permissions: { camera: 'NO' } });
}

describe('10. Without a network', () => {
  beforeAll(() => {
    runAndroidCommand('settings put system time_12_24 24');
    runAndroidCommand('cmd connectivity airplane-mode enable');
  });

  afterAll(() => runAndroidCommand('cmd connectivity airplane-mode disable'));

  beforeEach(() =>
    device.launchApp({ delete: true, languageAndLocale: { language: 'en-US', locale: 'en_US' } }),
  );

  it('1. starts with the empty state and no workers', async () => {
    await expectText('Add your first worker');
    await press('Workers');
    await expectText('No active workers');
  });

  it('2. pays a 10-hour shift as base 80.00 and overtime 30.00', async () => {
    await addWorkerWithShift();
    await expectText('10.00 h');
    await press('Back');
    await openCurrentPeriod();
    await expectLabel(/^Amina Yusuf, Base \$80\.00, Overtime \$30\.00.*/);
  });

  it('3. counts 22:00 to 06:00 as 8.00 h', async () => {
    await addWorkerWithShift({ start: '22:00', end: '06:00' });
    await expectLabel(/^Amina Yusuf, .* next day, 8\.00 h$/);
  });

  it('4. rejects an overlapping shift', async () => {
    await addWorkerWithShift({ start: '08:00', end: '12:00' });
    await submitShift({ start: '11:00', end: '14:00' });
    await expectText(/^Overlaps this worker’s shift.*/);
  });

  it('5. pays 12.5 m² at 3.50 as 43.75', async () => {
    await addWorker();
    await press('Piecework', 'Work types', 'Add work type');
    await fill('Name', 'Brick laying');
    await press('m²');
    await fill('Unit price', '3.50');
    await press('Save work type', 'Back', 'Add entry');
    await fill('Quantity', '12.5');
    await press('Save entry');
    await expectLabel(/^Amina Yusuf, Brick laying, \$43\.75.*/);
  });

  it('6. nets a salary with an absence, bonus, fine and advance to 1,650.00', async () => {
    await addWorker({ payType: 'Monthly', rate: '2200' });
    await press('Adjustments');
    await submitAdjustment('Absence');
    await submitAdjustment('Bonus', '100');
    await submitAdjustment('Fine', '50');
    await submitAdjustment('Advance', '500');
    await press('Back');
    await openCurrentPeriod();
    await expectLabel(/^Amina Yusuf, .*, Net \$1,650\.00$/);
  });

  it('7. rejects deleting a shift of a closed period and keeps the totals', async () => {
    await closePeriodWithShift();
    await press('Back', 'Back', 'Shift log');
    await deleteRow('Amina Yusuf');
    await expectText('Period closed — reopen to edit');
    await press('This period is closed and read-only');
    await expectLabel(/^Amina Yusuf, .*, Net \$110\.00.*/);
  });

  it('8. allows edits again after Reopen', async () => {
    await closePeriodWithShift();
    await press('Reopen');
    await confirmAlert('Reopen');
    await expectText('Open');
    await press('Back', 'Back', 'Shift log');
    await deleteRow('Amina Yusuf');
    await expectText('No shifts in this period');
  });

  it('9. shows a handover in the list and as one move in the history', async () => {
    await addWorker();
    await addWorker({ name: 'Bohdan Koval' });
    await press('Equipment', 'Add item');
    await fill('Name', 'Rotary hammer');
    await fill('Location', 'Site 1');
    await scrollToBottom('Name');
    await press('Responsible worker');
    await pressText('Amina Yusuf');
    await press('Save item', 'Rotary hammer', 'Move / hand over');
    await fill('Location', 'Warehouse');
    await press('Responsible worker');
    await pressText('Bohdan Koval');
    await press('Save move');
    await expectText('Site 1 → Warehouse');
    await press('Back');
    await expectLabel('Rotary hammer, T-001 · Warehouse, Bohdan Koval');
  });

  it('11. shows the notice and saves without a photo when the camera is denied', async () => {
    await denyCamera();
    await press('Equipment', 'Add item');
    await fill('Name', 'Laser level');
    if (isAndroid()) {
      // Android reports a denial only after the app has asked.
      await press('Take a photo');
    }
    await expectText('Camera access is off');
    await press('Save item');
    await expectLabel('Laser level');
  });

  it('12. restarts to the empty state after Delete all data', async () => {
    await addWorker();
    await press('Settings');
    await scrollToBottom('Language');
    await press('Delete all data');
    await fill('Type DELETE to confirm', 'DELETE');
    await press('Delete all data');
    await expectText('Add your first worker');
  });
});
