import './polyfills';

import { I18nProvider } from '@lingui/react';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';

import { createFormatter, type Formatter } from './createFormatter';
import { resolveLocale } from './resolveLocale';
import type { Settings } from '../domain/settings';
import { useServices } from '../services/ServicesContext';
import { useRequiredContext } from '../services/useRequiredContext';

const FormatterContext = createContext<Formatter | null>(null);

type FormatterProviderProps = {
  /** Omitted until the database is open; the device's language and currency apply until then. */
  settings?: Pick<Settings, 'language' | 'currency'>;
  children: ReactNode;
};

export function FormatterProvider({ settings, children }: FormatterProviderProps): ReactNode {
  const { getDeviceLocale, appState } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);
  // Android keeps the app running when the system language changes.
  useEffect(
    () => appState.subscribe(() => setDeviceLocale(getDeviceLocale())),
    [appState, getDeviceLocale],
  );

  const { language, tag, uses24HourClock } = resolveLocale(
    settings?.language ?? null,
    deviceLocale,
  );
  const { symbol, decimals } = settings?.currency ?? deviceLocale.currency;
  const formatter = useMemo(
    () => createFormatter({ language, tag, uses24HourClock }, { symbol, decimals }),
    [language, tag, uses24HourClock, symbol, decimals],
  );
  return (
    <I18nProvider i18n={formatter.i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nProvider>
  );
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
