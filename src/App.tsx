import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGuard } from './features/lock/AppLockGuard';
import { ErrorBoundary } from './features/recovery/ErrorBoundary';
import { SettingsProvider } from './features/shared/SettingsProvider';
import { TodayProvider } from './features/shared/TodayProvider';
import { RestartNoticeOutlet } from './features/startup/RestartNoticeOutlet';
import { StorageProvider } from './features/startup/StorageProvider';
import { FormatterProvider } from './i18n/FormatterProvider';
import { Navigation } from './Navigation';
import { type Services, ServicesContext } from './services/ServicesContext';
import { ToastProvider } from './ui/toast/ToastProvider';
import { useAppFonts } from './ui/useAppFonts';

export function App({ services }: { services: Services }): ReactNode {
  if (!useAppFonts()) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <StatusBar style="auto" />
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <FormatterProvider>
              <StorageProvider>
                <SettingsProvider>
                  <TodayProvider>
                    <ToastProvider>
                      <AppLockGuard>
                        <RestartNoticeOutlet>
                          <ErrorBoundary>
                            <Navigation />
                          </ErrorBoundary>
                        </RestartNoticeOutlet>
                      </AppLockGuard>
                    </ToastProvider>
                  </TodayProvider>
                </SettingsProvider>
              </StorageProvider>
            </FormatterProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
