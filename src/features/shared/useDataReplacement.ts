import type { MessageDescriptor } from '@lingui/core';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useDatabaseContext, useRestartApp } from './StorageContext';
import type { DatabaseContext } from '../../database/transaction';
import type { DeviceServices } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

type DataReplacement = {
  /** Closes the database, so the app must restart whether it resolves or rejects. */
  operation: (context: DatabaseContext, services: DeviceServices) => Promise<void>;
  successMessage: MessageDescriptor;
  failureMessage: MessageDescriptor;
};

/** Runs Restore or Delete all. The screen cannot be left between `replaceData` and the restart. */
export function useDataReplacement({
  operation,
  successMessage,
  failureMessage,
}: DataReplacement): {
  isReplacing: boolean;
  replaceData: () => Promise<void>;
} {
  const context = useDatabaseContext();
  const services = useServices();
  const restartApp = useRestartApp();
  const [isReplacing, setIsReplacing] = useState(false);
  usePreventRemove(isReplacing, () => {});

  async function replaceData(): Promise<void> {
    setIsReplacing(true);
    try {
      await operation(context, services);
      restartApp({ message: successMessage, isError: false });
    } catch {
      restartApp({ message: failureMessage, isError: true });
    }
  }

  return { isReplacing, replaceData };
}
