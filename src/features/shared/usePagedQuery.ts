import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { useDatabaseContext } from './StorageContext';
import { type DatabaseQuery, useQueryResult, useScreenQueryOptions } from './useDatabaseQuery';
import type { PeriodCursor, PeriodPage } from '../../database/payroll/periodPage';
import { type DatabaseContext, runTransaction } from '../../database/transaction';

type PagedQuery<Item> = DatabaseQuery<Item[]> & {
  /** Pass to GroupedList's `onEndReached`. Does nothing after the last page. */
  loadNextPage: () => void;
};

function flattenPages<Item>({ pages }: InfiniteData<PeriodPage<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Like useDatabaseQuery, for a read that takes a cursor. `data` holds the items of all loaded pages. */
export function usePagedQuery<Input extends object, Item>(
  read: (context: DatabaseContext, input: Input & PeriodCursor) => Promise<PeriodPage<Item>>,
  input: Input,
): PagedQuery<Item> {
  const context = useDatabaseContext();
  const result = useInfiniteQuery({
    ...useScreenQueryOptions([read, input]),
    queryFn: ({ pageParam: cursor }) =>
      runTransaction(context, (context) => read(context, { ...input, cursor }), 'read only'),
    initialPageParam: null as PeriodCursor['cursor'],
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages<Item>,
  });
  const { data, error, isError, isPlaceholderData, hasNextPage, isFetchNextPageError } = result;

  async function loadNextPage(): Promise<void> {
    // A next page that canceled a running refetch would leave the loaded pages outdated.
    if (result.isRefetching) {
      await result.refetch({ cancelRefetch: false });
    }
    if (hasNextPage) {
      await result.fetchNextPage({ cancelRefetch: false });
    }
  }

  const query = useQueryResult({
    data,
    error,
    isError,
    isPlaceholderData,
    isRefetchError: result.isRefetchError || isFetchNextPageError,
    refetch: isFetchNextPageError ? result.fetchNextPage : result.refetch,
  });
  return { ...query, loadNextPage };
}
