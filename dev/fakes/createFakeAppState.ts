import type { AppStateService, AppStateStatus } from '../../src/services/appState';

export type FakeAppState = AppStateService & { emit: (status: AppStateStatus) => void };

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(status: AppStateStatus) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(status) {
      listeners.forEach((listener) => listener(status));
    },
  };
}
