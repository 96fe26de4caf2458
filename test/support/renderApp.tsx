import { render, screen } from '@testing-library/react-native';

import { createTestDevice } from './createTestDevice';
import { createTestUser } from './createTestUser';
import { createFakeInterface } from '../../dev/fakes/createFakeInterface';
import { App } from '../../src/App';

/**
 * Launches the whole app and returns the user who operates it. Pass the result of
 * `createTestDatabase` to launch on its records; without it, the launch is a fresh install.
 */
export async function renderApp({ device = createTestDevice() } = {}) {
  const services = { ...device, ...createFakeInterface() };
  render(
    <>
      <App services={services} />
      <services.DialogHost />
    </>,
  );
  await screen.findAllByRole('heading');
  const user = createTestUser(services);
  await user.waitUntilIdle();
  return user;
}
