import type { MessageDescriptor } from '@lingui/core';
import { createContext } from 'react';

import type { DatabaseContext } from '../../database/transaction';
import { useRequiredContext } from '../../services/useRequiredContext';

/** `message` is translated after the restart, which can change the language. */
export type RestartNotice = { message: MessageDescriptor; isError: boolean };

type RestartApp = (notice: RestartNotice) => void;

export const StorageContext = createContext<DatabaseContext | null>(null);
export const RestartContext = createContext<RestartApp | null>(null);

export function useDatabaseContext(): DatabaseContext {
  return useRequiredContext(StorageContext, 'StorageContext');
}

/** Returns the function that reopens the database and shows Home, as a new launch does. */
export function useRestartApp(): RestartApp {
  return useRequiredContext(RestartContext, 'RestartContext');
}
