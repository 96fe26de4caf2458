import { render } from '@testing-library/react-native';

import { createTestDevice } from './createTestDevice';
import { createFakeInterface } from '../../dev/fakes/createFakeInterface';
import { FormatterProvider } from '../../src/i18n/FormatterProvider';
import { ServicesContext } from '../../src/services/ServicesContext';

/** Renders `element` with fake services and a formatter, but no database or navigator. */
export function renderComponent(element) {
  const services = { ...createTestDevice(), ...createFakeInterface() };
  render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <FormatterProvider>{children}</FormatterProvider>
      </ServicesContext>
    ),
  });
  return services;
}
