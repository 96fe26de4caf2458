import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { renderApp } from '../../../test/support/renderApp';
import { renderComponent } from '../../../test/support/renderComponent';
import { updateSettings } from '../../database/settings/updateSettings';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';

describe('Splash screen', () => {
  it('stays visible above the blank loading screen', () => {
    const services = renderComponent(<StandaloneScreen />);

    expect(services.splashScreen.isVisible).toBe(true);
  });

  it('hides for Home', async () => {
    const user = await renderApp();

    expect(user.services.splashScreen.isVisible).toBe(false);
  });

  it('hides for the lock screen', async () => {
    const context = await createTestDatabase();
    await updateSettings(context, { isLockEnabled: true });
    context.device.authentication.promptResult = 'canceled';

    const user = await renderApp(context);

    expect(user.services.splashScreen.isVisible).toBe(false);
  });

  it('hides for a launch failure', async () => {
    const context = await createTestDatabase();
    await context.database.schema.dropTable('settings').execute();

    const user = await renderApp(context);

    expect(user.services.splashScreen.isVisible).toBe(false);
  });
});
