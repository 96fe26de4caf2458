/* global by, device, element, expect, waitFor */

const TIMEOUT_MS = 10_000;
const isIos = () => device.getPlatform() === 'ios';

/** Matches a whole accessibility label, or the part before a comma. */
function matchLabel(label) {
  return by.label(typeof label === 'string' ? new RegExp(`^${label}(,.*)?$`) : label);
}

async function waitForElement(target) {
  await waitFor(target).toExist().withTimeout(TIMEOUT_MS);
  return target;
}

async function press(...labels) {
  for (const label of labels) {
    // A control's caption has the same label on iOS, but not the button trait.
    const matcher = isIos()
      ? matchLabel(label).and(by.traits(['button']))
      : matchLabel(label).and(by.type('android.view.ViewGroup'));
    await (await waitForElement(element(matcher).atIndex(0))).tap();
  }
}

async function pressText(text) {
  await (await waitForElement(element(by.text(text)).atIndex(0))).tap();
}

async function fill(label, text) {
  const input = element(
    by.label(label).and(by.type(isIos() ? 'UITextField' : 'android.widget.EditText')),
  ).atIndex(0);
  await (await waitForElement(input)).replaceText(text);
}

function findAndroidDialogButton(text) {
  return element(by.type('android.widget.Button').and(by.text(new RegExp(text, 'i'))));
}

async function confirmAlert(label) {
  const button = isIos()
    ? element(by.label(label).and(by.type('_UIAlertControllerActionView')))
    : findAndroidDialogButton(label);
  await (await waitForElement(button)).tap();
}

async function typeAndroidTime(time) {
  const [hours, minutes] = time.split(':');
  const inputs = by.type('android.widget.EditText');
  await element(by.label(/^Switch to text input mode.*/)).tap();
  await element(inputs).atIndex(0).replaceText(hours);
  await element(inputs).atIndex(1).replaceText(minutes);
  await findAndroidDialogButton('OK').tap();
}

/** `time` is `HH:MM`. The Android emulator must use the 24-hour clock. */
async function pickTime(label, time) {
  await press(label);
  if (isIos()) {
    await element(by.id('nativePicker')).setDatePickerDate(time, 'HH:mm');
    await press('Done');
  } else {
    await typeAndroidTime(time);
  }
}

async function deleteRow(label) {
  await element(matchLabel(label)).atIndex(0).swipe('left', 'slow', 0.6);
}

async function scrollToBottom(visibleText) {
  await element(by.text(visibleText)).atIndex(0).swipe('up');
}

async function expectLabel(label) {
  await expect(await waitForElement(element(matchLabel(label)).atIndex(0))).toExist();
}

async function expectText(text) {
  await expect(await waitForElement(element(by.text(text)).atIndex(0))).toBeVisible();
}

module.exports = {
  confirmAlert,
  deleteRow,
  expectLabel,
  expectText,
  fill,
  pickTime,
  press,
  pressText,
  scrollToBottom,
};
