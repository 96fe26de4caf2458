import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { NoResultError } from 'kysely';
import { useEffect } from 'react';

import { useDatabaseContext } from './StorageContext';
import { type DatabaseContext, runTransaction } from '../../database/transaction';
import { useSetToast } from '../../ui/toast/ToastProvider';

export type DatabaseQuery<Result> = {
  /** Undefined until the first result. While a new input loads, it is the previous result. */
  data: Result | undefined;
  /** True while `data` belongs to the previous input. */
  isPreviousData: boolean;
  isError: boolean;
  retry: () => void;
};

type QueryResult<Result> = Pick<
  UseQueryResult<Result>,
  'data' | 'error' | 'isError' | 'isRefetchError' | 'isPlaceholderData'
> & { refetch: () => void };

// Function names are minified in release builds, so they cannot serve as query keys.
const functionIds = new Map<unknown, number>();

function getKeyPart(value: unknown): unknown {
  if (typeof value === 'function' && !functionIds.has(value)) {
    functionIds.set(value, functionIds.size);
  }
  return functionIds.get(value) ?? value;
}

/** Returns the query options that tie a read to its screen. */
export function useScreenQueryOptions(keyParts: readonly unknown[]): {
  queryKey: unknown[];
  enabled: boolean;
} {
  // The route key keeps a new form from starting with another screen's outdated result.
  return { queryKey: [useRoute().key, ...keyParts.map(getKeyPart)], enabled: useIsFocused() };
}

/** Converts `result` to a DatabaseQuery, and shows a toast when its refetch fails. */
export function useQueryResult<Result>(result: QueryResult<Result>): DatabaseQuery<Result> {
  const { t } = useLingui();
  const setToast = useSetToast();
  const { data, error, isError, isRefetchError, isPlaceholderData, refetch } = result;

  // NoResultError means that the screen's record was just deleted and the screen is closing.
  const isOutdated = isRefetchError && !(error instanceof NoResultError);
  useEffect(() => {
    if (isOutdated) {
      setToast({
        message: t`Could not refresh this screen`,
        isError: true,
        action: { label: t`Retry`, onPress: refetch },
      });
    }
  }, [isOutdated, error, refetch, setToast, t]);

  return { data, isPreviousData: isPlaceholderData, isError, retry: refetch };
}

/**
 * Runs the module-level function `read`, and again after each mutation. A screen that is not
 * focused reloads only when it regains focus.
 */
export function useDatabaseQuery<Inputs extends unknown[], Result>(
  read: (context: DatabaseContext, ...inputs: Inputs) => Promise<Result>,
  ...inputs: Inputs
): DatabaseQuery<Result> {
  const context = useDatabaseContext();
  const result = useQuery({
    ...useScreenQueryOptions([read, ...inputs]),
    queryFn: () => runTransaction(context, (context) => read(context, ...inputs), 'read only'),
    placeholderData: keepPreviousData,
  });
  return useQueryResult(result);
}
