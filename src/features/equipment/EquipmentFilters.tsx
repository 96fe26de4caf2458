import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useMemo } from 'react';

import { FilterChip } from './FilterChip';
import { useStatusOptions } from './useStatusOptions';
import { groupBy } from '../../domain/collections';
import { type EquipmentFilter, hasFieldFilter } from '../../domain/equipment/filterEquipment';
import { hasUnknownLocation, mergeLocations } from '../../domain/equipment/locations';
import type { Equipment, Worker } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Chip, ChipScroller } from '../../ui/Chip';
import type { Labeled } from '../shared/useWorkerDirectory';

/** The location option for `onlyUnknownLocation`: no named location is blank. */
const UNKNOWN_LOCATION = '';

type EquipmentFiltersProps = {
  items: readonly Equipment[];
  workers: readonly Labeled<Worker>[];
  filter: EquipmentFilter;
  onChange: (filter: EquipmentFilter) => void;
};

export function EquipmentFilters({
  items,
  workers,
  filter,
  onChange,
}: EquipmentFiltersProps): ReactNode {
  const { t } = useLingui();
  const { compareText } = useFormatter();
  const statusOptions = useStatusOptions();
  const { itemsByWorker, itemsByStatus, unknownLocationCount, locationOptions } = useMemo(
    () => ({
      itemsByWorker: groupBy(items, (item) => item.responsibleWorkerId),
      itemsByStatus: groupBy(items, (item) => item.status),
      unknownLocationCount: items.filter(hasUnknownLocation).length,
      locationOptions: mergeLocations(items.map(({ location }) => ({ location, itemCount: 1 })))
        .map(({ location, itemCount }) => ({ value: location, label: location, itemCount }))
        .sort((first, second) => compareText(first.label, second.label)),
    }),
    [items, compareText],
  );
  const workerOptions = [
    { value: null, label: t`Nobody responsible` },
    ...workers.map(({ id, label }) => ({ value: id, label })),
  ];

  return (
    <ChipScroller>
      <Chip
        label={`${t({ message: 'All', context: 'items' })} · ${items.length}`}
        isSelected={!hasFieldFilter(filter)}
        onPress={() => onChange({ query: filter.query })}
      />
      <FilterChip
        label={t`Worker`}
        options={workerOptions.map((option) => ({
          ...option,
          itemCount: itemsByWorker.get(option.value)?.length ?? 0,
        }))}
        value={filter.workerId}
        onChange={(workerId) => onChange({ ...filter, workerId })}
      />
      <FilterChip
        label={t`Location`}
        options={[
          { value: UNKNOWN_LOCATION, label: t`Location unknown`, itemCount: unknownLocationCount },
          ...locationOptions,
        ]}
        value={filter.onlyUnknownLocation ? UNKNOWN_LOCATION : filter.location}
        onChange={(value) =>
          onChange({
            ...filter,
            location: value === UNKNOWN_LOCATION ? undefined : value,
            onlyUnknownLocation: value === UNKNOWN_LOCATION,
          })
        }
      />
      <FilterChip
        label={t`Status`}
        options={statusOptions.map((option) => ({
          ...option,
          itemCount: itemsByStatus.get(option.value)?.length ?? 0,
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </ChipScroller>
  );
}
