import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDatabaseContext } from './StorageContext';
import type { DatabaseContext } from '../../database/transaction';

/** Binds a database action to the open database. Each successful call refreshes the screens. */
export function useDatabaseMutation<Inputs extends unknown[], Result>(
  action: (context: DatabaseContext, ...inputs: Inputs) => Promise<Result>,
): (...inputs: Inputs) => Promise<Result> {
  const context = useDatabaseContext();
  const queryClient = useQueryClient();
  return useCallback(
    async (...inputs) => {
      const result = await action(context, ...inputs);
      void queryClient.invalidateQueries();
      return result;
    },
    [action, context, queryClient],
  );
}
