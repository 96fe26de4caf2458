import { useQuery } from '@tanstack/react-query';
import { createContext, type ReactNode, useLayoutEffect } from 'react';

import { useDatabaseContext } from './StorageContext';
import { getSettings } from '../../database/settings/getSettings';
import type { Settings } from '../../domain/settings';
import { FormatterProvider } from '../../i18n/FormatterProvider';
import { useServices } from '../../services/ServicesContext';
import { useRequiredContext } from '../../services/useRequiredContext';
import { StandaloneScreen } from '../../ui/screen/StandaloneScreen';
import { ReadFailureState } from '../../ui/states/ReadFailureState';

const SettingsContext = createContext<Settings | null>(null);

/** Loads the settings and applies the app-wide ones: language, currency and crash reporting. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useDatabaseContext();
  const { crashReporter } = useServices();
  const {
    data: settings,
    isError,
    refetch,
  } = useQuery({ queryKey: ['settings'], queryFn: () => getSettings(context) });

  const isCrashReportingEnabled = settings?.isCrashReportingEnabled;
  // A layout effect, so that reporting starts before the children's effects run.
  useLayoutEffect(() => {
    if (isCrashReportingEnabled) {
      crashReporter.start();
      return () => crashReporter.stop();
    }
  }, [crashReporter, isCrashReportingEnabled]);

  if (!settings) {
    return <StandaloneScreen>{isError && <ReadFailureState onRetry={refetch} />}</StandaloneScreen>;
  }
  return (
    <SettingsContext value={settings}>
      <FormatterProvider settings={settings}>{children}</FormatterProvider>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
