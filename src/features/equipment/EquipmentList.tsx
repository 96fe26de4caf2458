import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import type { ItemSelection } from './useItemSelection';
import {
  type EquipmentFilter,
  type EquipmentListItem,
  filterEquipment,
  hasFieldFilter,
} from '../../domain/equipment/filterEquipment';
import { GroupedList } from '../../ui/list/GroupedList';
import { getToggleAllLabel } from '../../ui/list/selection';
import { EmptyState } from '../../ui/states/EmptyState';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { EquipmentRow } from '../shared/EquipmentRow';

type EquipmentListProps = {
  items: readonly EquipmentListItem[];
  filter: EquipmentFilter;
  selection: ItemSelection;
  onChangeFilter: (filter: EquipmentFilter) => void;
};

export function EquipmentList({
  items,
  filter: latestFilter,
  selection: { selectedIds, toggleIds },
  onChangeFilter,
}: EquipmentListProps): ReactNode {
  const { t } = useLingui();
  // Deferred, so that searching thousands of items does not delay the typed character.
  const filter = useDeferredValue(latestFilter);
  const matches = useMemo(() => filterEquipment(items, filter), [items, filter]);
  const { query = '', ...fieldFilter } = filter;

  const matchIds = matches.map(({ id }) => id);
  const itemCount = matches.length;
  const header = {
    title: t`${plural(itemCount, { one: '# item', other: '# items' })}`,
    ...(selectedIds && {
      action: {
        label: t(getToggleAllLabel(selectedIds, matchIds)),
        onPress: () => toggleIds(matchIds),
      },
    }),
  };
  const hasHeader = selectedIds !== null || itemCount < items.length;

  return (
    <GroupedList
      // A new filter starts at the top of the list.
      key={JSON.stringify(fieldFilter)}
      sections={[{ key: 'items', header: hasHeader ? header : undefined, items: matches }]}
      getKey={(item) => item.id}
      renderItem={(item) => (
        <EquipmentRow
          item={item}
          onLongPress={() => toggleIds([item.id])}
          {...(selectedIds && {
            badge: undefined,
            isChecked: selectedIds.has(item.id),
            onPress: () => toggleIds([item.id]),
          })}
        />
      )}
      emptyState={
        hasFieldFilter(filter) ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={query.trim() ? t`No match for “${query}”` : t`No items match these filters`}
            action={{
              label: t`Clear filters`,
              variant: 'secondary',
              onPress: () => onChangeFilter({ query }),
            }}
          />
        ) : (
          <NoMatchState query={query} onClear={() => onChangeFilter({})} />
        )
      }
    />
  );
}
