import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { updateSettings } from '../../src/database/settings/updateSettings';
import { createTestDatabase } from '../support/createTestDatabase';
import { renderApp } from '../support/renderApp';
import { createPopulatedDatabase } from '../support/storage';

const LOCK_TITLE = 'Payroll Tracking is locked';

/** Launches at 12:00, after `configureDevice` has prepared the fakes. */
async function launchWithLock(configureDevice = () => {}) {
  const context = await createTestDatabase();
  await updateSettings(context, { isLockEnabled: true });
  configureDevice(context.device);
  return renderApp(context);
}

/** The user cancels any prompt that the resume causes. */
async function resumeAt(user, time, awayStatus = 'background') {
  const { appState, authentication, clock } = user.services;
  authentication.promptResult = 'canceled';
  act(() => appState.emit(awayStatus));
  clock.setTime(`2027-01-15T${time}Z`);
  act(() => appState.emit('active'));
  await user.waitUntilIdle();
}

async function unlockApp(user) {
  user.services.authentication.promptResult = 'success';
  await user.press('Unlock');
}

async function pressHardwareBack(user) {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await user.waitUntilIdle();
}

describe('App lock on launch', () => {
  it('opens after one successful prompt', async () => {
    const user = await launchWithLock();

    expect(await screen.findByText('Welcome')).toBeVisible();
    expect(user.services.authentication.prompts).toHaveLength(1);
  });

  it.each(['canceled', 'failed'])('mounts no screen after a %s prompt', async (result) => {
    await launchWithLock(({ authentication }) => (authentication.promptResult = result));

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    expect(screen.queryByText('Welcome', { includeHiddenElements: true })).toBeNull();
  });

  it('stays locked when the prompt throws', async () => {
    await launchWithLock(({ faults }) =>
      faults.failWhen((operation) => operation.startsWith('authentication')),
    );

    expect(await screen.findByText('Could not confirm that it is you. Try again.')).toBeVisible();
    expect(screen.queryByText('Welcome')).toBeNull();
  });

  it('opens with a notice when the phone has no passcode', async () => {
    await launchWithLock(({ authentication }) => (authentication.availability = 'none'));

    expect(await screen.findByText('Welcome')).toBeVisible();
    expect(
      screen.getByText('App lock cannot work until this phone has a passcode.'),
    ).toBeOnTheScreen();
  });

  it('covers the app-switcher preview', async () => {
    const user = await launchWithLock();

    expect(user.services.appSwitcherCover.isEnabled).toBe(true);
  });
});

describe('App lock over an open sheet', () => {
  // The Modal is a separate native window, which the hidden state of its React ancestors skips.
  const IN_MODAL = { includeHiddenElements: true };
  const getModal = () => screen.UNSAFE_getByType('Modal');

  async function lockOverWorkTypeSheet() {
    const context = await createPopulatedDatabase();
    await updateSettings(context, { isLockEnabled: true });
    const user = await renderApp(context);
    await user.press('Piecework', 'Add entry', 'Work type');
    await user.fill('Name', 'Tiling');
    await resumeAt(user, '12:05:00');
    return user;
  }

  it('shows the lock screen inside the presented Modal', async () => {
    await lockOverWorkTypeSheet();

    expect(within(getModal()).getByText(LOCK_TITLE, IN_MODAL)).toBeOnTheScreen();
  });

  it('prompts once at launch and once on resume', async () => {
    const user = await lockOverWorkTypeSheet();

    expect(user.services.authentication.prompts).toHaveLength(2);
  });

  it('ignores the back button', async () => {
    const user = await lockOverWorkTypeSheet();

    act(() => getModal().props.onRequestClose());
    await user.waitUntilIdle();

    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('keeps the text typed in the sheet', async () => {
    const user = await lockOverWorkTypeSheet();
    user.services.authentication.promptResult = 'success';

    fireEvent.press(screen.getByLabelText('Unlock'));

    expect(await screen.findByDisplayValue('Tiling')).toBeOnTheScreen();
  });
});

describe('App lock on resume', () => {
  it.each([
    ['after five minutes in the background', '12:05:00'],
    ['after the clock was set back', '11:00:00'],
  ])('locks %s', async (_, time) => {
    const user = await launchWithLock();

    await resumeAt(user, time);

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  it.each([
    ['just under five minutes in the background', '12:04:59', 'background'],
    ['an hour of being inactive', '13:00:00', 'inactive'],
  ])('stays open after %s', async (_, time, awayStatus) => {
    const user = await launchWithLock();

    await resumeAt(user, time, awayStatus);

    expect(screen.getByText('Welcome')).toBeVisible();
  });

  it('stays open when the lock is disabled', async () => {
    const user = await renderApp();

    await resumeAt(user, '13:00:00');

    expect(screen.getByText('Welcome')).toBeVisible();
  });

  it('leaves Unlock as the only accessible control, also over an open sheet', async () => {
    const user = await launchWithLock();
    await user.press('Settings', 'Language');

    await resumeAt(user, '12:05:00');

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
    expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    const user = await launchWithLock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await resumeAt(user, '12:05:00');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('keeps a half-filled form', async () => {
    const user = await launchWithLock();
    await user.press('Settings', 'Business name');
    await user.fill('Business name', 'Rivers');

    await resumeAt(user, '12:05:00');
    await unlockApp(user);

    expect(screen.getByDisplayValue('Rivers')).toBeVisible();
  });

  it('ignores the answer to a dialog that was left open', async () => {
    const user = await launchWithLock();
    await user.press('Settings', 'Business name');
    await user.fill('Business name', 'Rivers');
    await user.press('Close');

    await resumeAt(user, '12:05:00');
    await user.press('Discard');
    await unlockApp(user);

    expect(screen.getByDisplayValue('Rivers')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('passes the back button to the screens only after the unlock', async () => {
      const user = await launchWithLock();
      await user.press('Settings', 'Privacy');
      await resumeAt(user, '12:05:00');

      await pressHardwareBack(user);
      await unlockApp(user);
      await pressHardwareBack(user);

      expect(screen.getByText('Payroll Tracking, version 1.0.0')).toBeVisible();
    });
  }
});
