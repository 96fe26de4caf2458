import { act, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { insertShift, insertWorker } from '../../../test/support/insertRecords';
import { renderApp } from '../../../test/support/renderApp';
import { getSettings } from '../../database/settings/getSettings';
import { updateSettings } from '../../database/settings/updateSettings';

async function openSettings({ settings = {}, authentication = {} } = {}) {
  const context = await createTestDatabase();
  await updateSettings(context, settings);
  Object.assign(context.device.authentication, authentication);
  const user = await renderApp(context);
  await user.press('Settings');
  return { context, user, ...context.device };
}

const getLockSwitch = () => screen.getByRole('switch', { name: /^App lock/ });

describe('Language', () => {
  it('applies at once', async () => {
    const { user } = await openSettings();

    await user.press('Language', 'Deutsch');

    expect(screen.getByText('Sa, So')).toBeVisible();
  });

  it('translates a screen that was already mounted', async () => {
    const { user } = await openSettings();

    await user.press('Language', 'Deutsch', 'Zurück');

    expect(screen.getByText('Stundenzettel')).toBeVisible();
  });

  it('follows the phone until one is chosen', async () => {
    const { user } = await openSettings();

    await user.press('Language');

    expect(screen.getByRole('radio', { name: 'Same as the phone' })).toBeChecked();
  });

  it('can follow the phone again', async () => {
    const { context, user } = await openSettings({ settings: { language: 'en' } });

    await user.press('Language', 'Same as the phone');

    expect((await getSettings(context)).language).toBeNull();
  });
});

describe('App lock switch', () => {
  it('authenticates once to turn on', async () => {
    const { user, authentication } = await openSettings();

    await user.press('App lock');

    expect(getLockSwitch()).toBeChecked();
    expect(authentication.prompts).toHaveLength(1);
  });

  it.each(['canceled', 'failed'])('stays off after a %s authentication', async (promptResult) => {
    const { user } = await openSettings({ authentication: { promptResult } });

    await user.press('App lock');

    expect(getLockSwitch()).not.toBeChecked();
  });

  it('is disabled, with the reason, when no biometric is enrolled', async () => {
    await openSettings({ authentication: { availability: 'passcodeOnly' } });

    expect(getLockSwitch()).toBeDisabled();
    expect(
      screen.getByText('Set up a fingerprint or face unlock on this phone first.'),
    ).toBeVisible();
  });

  it('becomes available on return from enrolling a biometric', async () => {
    const { user, authentication, appState } = await openSettings({
      authentication: { availability: 'passcodeOnly' },
    });

    authentication.availability = 'biometrics';
    act(() => appState.emit('active'));
    await user.waitUntilIdle();

    expect(getLockSwitch()).toBeEnabled();
  });

  it('turns off when no biometric is enrolled', async () => {
    const { user, appSwitcherCover } = await openSettings({
      settings: { isLockEnabled: true },
      authentication: { availability: 'passcodeOnly' },
    });

    await user.press('App lock');

    expect(getLockSwitch()).not.toBeChecked();
    expect(appSwitcherCover.isEnabled).toBe(false);
  });
});

describe('Crash reports', () => {
  it('do not start before opt-in', async () => {
    const { crashReporter } = await openSettings();

    expect(crashReporter).toMatchObject({ isStarted: false, screenNames: [] });
  });

  it('record only screen names after opt-in', async () => {
    const { context, user, crashReporter } = await openSettings();
    await insertShift(context, { workerId: (await insertWorker(context)).id });

    await user.press('Send crash reports', 'Back', 'Shift log', 'Amina Yusuf');

    expect(crashReporter.screenNames).toEqual(['Home', 'ShiftLog', 'ShiftForm']);
  });

  it('stop after opt-out', async () => {
    const { user, crashReporter } = await openSettings({
      settings: { isCrashReportingEnabled: true },
    });

    await user.press('Send crash reports', 'Privacy');

    expect(crashReporter).toMatchObject({ isStarted: false, screenNames: ['Home', 'Settings'] });
  });

  it('do not start when the consent cannot be saved', async () => {
    const { user, crashReporter, faults } = await openSettings();
    faults.failWhen((operation) => operation.includes('update "settings"'));

    await user.press('Send crash reports');

    expect(screen.getByText('Could not save — storage full or busy')).toBeOnTheScreen();
    expect(crashReporter.isStarted).toBe(false);
  });
});
