import type { ReactNode } from 'react';

import type { DatabaseQuery } from './useDatabaseQuery';
import { Screen } from '../../ui/screen/Screen';
import type { HeaderOptions } from '../../ui/screen/useHeader';
import { ReadFailureState } from '../../ui/states/ReadFailureState';
import { Skeleton } from '../../ui/states/Skeleton';

/** The screen to return while `query.data` is undefined: loading, or a failure with Retry. */
export function QueryFallback({
  query,
  ...headerOptions
}: HeaderOptions & { query: DatabaseQuery<unknown> }): ReactNode {
  return (
    <Screen {...headerOptions}>
      {query.isError ? <ReadFailureState onRetry={query.retry} /> : <Skeleton />}
    </Screen>
  );
}
