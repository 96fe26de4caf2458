import { createContext } from 'react';

import type { DatabaseContext } from '../../database/transaction';
import { useRequiredContext } from '../../services/useRequiredContext';

export const StorageContext = createContext<DatabaseContext | null>(null);
export const RestartContext = createContext<(() => void) | null>(null);

export function useDatabaseContext(): DatabaseContext {
  return useRequiredContext(StorageContext, 'StorageContext');
}

/** Returns the function that reopens the database and shows Home, as a new launch does. */
export function useRestartApp(): () => void {
  return useRequiredContext(RestartContext, 'RestartContext');
}
