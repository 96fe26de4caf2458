import { type ReactElement, type ReactNode, useState } from 'react';

import { GroupedList } from '../list/GroupedList';
import type { SectionHeaderProps } from '../list/SectionHeader';
import { SearchField } from '../SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { NoMatchState } from '../states/NoMatchState';

type SearchSheetProps<Item> = Pick<SheetProps, 'title' | 'onClose' | 'footer'> & {
  searchLabel: string;
  findItems: (query: string) => readonly Item[];
  renderItem: (item: Item) => ReactNode;
  getHeader?: (items: readonly Item[]) => SectionHeaderProps;
  emptyState?: ReactElement;
};

/** A searchable, virtualized list to choose from. */
export function SearchSheet<Item extends { id: string }>({
  searchLabel,
  findItems,
  renderItem,
  getHeader,
  emptyState,
  ...sheetProps
}: SearchSheetProps<Item>): ReactNode {
  const [query, setQuery] = useState('');
  const items = findItems(query);
  return (
    <Sheet {...sheetProps} layout="fixed">
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      <GroupedList
        sections={[{ key: 'matches', header: getHeader?.(items), items }]}
        getKey={(item) => item.id}
        renderItem={renderItem}
        emptyState={
          query.trim() ? <NoMatchState query={query} onClear={() => setQuery('')} /> : emptyState
        }
      />
    </Sheet>
  );
}
