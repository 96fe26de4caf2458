import type { AuthenticationResult } from '../../../src/services/authentication';
import type { AppDriver } from '../../automation/createAppDriver';
import { setPreviewTime } from '../../automation/setPreviewTime';
import type { Scene } from '../scene';

async function lockApp(app: AppDriver, promptResult: AuthenticationResult): Promise<void> {
  await app.press('Settings', 'App lock');
  await app.page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await app.page.evaluate((promptResult) => {
    window.preview.services.authentication.promptResult = promptResult;
    window.preview.services.appState.emit('background');
  }, promptResult);
  await setPreviewTime(app, '2027-01-15T18:00:00Z');
  await app.page.evaluate(() => window.preview.services.appState.emit('active'));
}

export const scenes: Scene[] = [
  { name: 'lock', isMain: true, open: (app) => lockApp(app, 'canceled') },
  { name: 'lock-failure', open: (app) => lockApp(app, 'failed') },
  { name: 'lock-no-passcode', open: (app) => lockApp(app, 'noPasscode') },
];
