import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo, useState } from 'react';

import { WorkerEntryRow } from './WorkerEntryRow';
import type { WorkerEntry } from '../../database/entries/listWorkerEntries';
import { RowCard } from '../../ui/Card';
import { Chip, ChipScroller } from '../../ui/Chip';
import { IconTile } from '../../ui/IconTile';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { TextButton } from '../../ui/TextButton';

type EntryTypeFilter = { label: MessageDescriptor; types: readonly WorkerEntry['type'][] };

const FILTERS: readonly EntryTypeFilter[] = [
  { label: msg`Shifts`, types: ['shift'] },
  { label: msg`Piecework`, types: ['pieceEntry'] },
  { label: msg`Adjustments`, types: ['adjustment', 'absence'] },
];

type WorkerEntryListProps = { entries: readonly WorkerEntry[]; header: ReactNode };

export function WorkerEntryList({ entries, header }: WorkerEntryListProps): ReactNode {
  const { t } = useLingui();
  const [filter, setFilter] = useState<EntryTypeFilter | null>(null);
  const sections = useMemo(
    () => [
      {
        key: 'entries',
        items: entries.filter(({ type }) => !filter || filter.types.includes(type)),
      },
    ],
    [entries, filter],
  );
  const hasEntries = entries.length > 0;
  return (
    <GroupedList
      header={
        <>
          {header}
          {hasEntries && (
            <ChipScroller>
              <Chip label={t`All`} isSelected={!filter} onPress={() => setFilter(null)} />
              {FILTERS.map((option) => (
                <Chip
                  key={option.label.id}
                  label={t(option.label)}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
      sections={sections}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <WorkerEntryRow entry={entry} />}
      emptyState={
        <RowCard>
          <ListRow
            leading={<IconTile icon={CalendarDays} />}
            title={hasEntries ? t`No entries of this kind` : t`No entries in this period`}
            titleColor="textMuted"
            trailing={
              hasEntries && <TextButton label={t`Show all`} onPress={() => setFilter(null)} />
            }
          />
        </RowCard>
      }
    />
  );
}
