import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { createPopulatedDatabase } from '../../../test/support/storage';
import { updateSettings } from '../../database/settings/updateSettings';

const RENDER_ERROR = new Error('Injected render error');

/** The Settings screen reads `appVersion` during render. */
async function causeRenderError(settings = {}) {
  const context = await createPopulatedDatabase();
  await updateSettings(context, settings);
  const user = await renderApp(context);
  Object.defineProperty(user.services, 'appVersion', {
    enumerable: false,
    get() {
      throw RENDER_ERROR;
    },
  });
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await user.press('Settings');
  consoleError.mockRestore();
  return user;
}

describe('Recovery screen', () => {
  it('replaces a screen that throws during render', async () => {
    await causeRenderError();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('returns to Home with the records intact', async () => {
    const user = await causeRenderError();

    await user.press('Go to Home');

    expect(screen.getByLabelText('Workers, 1 active')).toBeVisible();
  });

  it('reports nothing without opt-in', async () => {
    const user = await causeRenderError();

    expect(user.services.crashReporter.queuedErrors).toEqual([]);
  });

  it('reports the error once after opt-in', async () => {
    const user = await causeRenderError({ isCrashReportingEnabled: true });

    expect(user.services.crashReporter.queuedErrors).toEqual([RENDER_ERROR]);
  });
});
