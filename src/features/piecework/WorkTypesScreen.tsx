import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useState } from 'react';

import { NoWorkTypesState } from './NoWorkTypesState';
import { useUnitPriceLabel } from './useUnitPriceLabel';
import { useWorkTypeSearch } from './useWorkTypeSearch';
import { listWorkTypes } from '../../database/workTypes/listWorkTypes';
import type { RouteProps } from '../../routes';
import { IconTile } from '../../ui/IconTile';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { ENTRY_ICONS } from '../shared/entryIcons';
import { QueryFallback } from '../shared/QueryFallback';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';

export function WorkTypesScreen({ navigation }: RouteProps<'WorkTypes'>): ReactNode {
  const { t } = useLingui();
  const formatUnitPrice = useUnitPriceLabel();
  const query = useDatabaseQuery(listWorkTypes);
  const [searchText, setSearchText] = useState('');
  const matches = useWorkTypeSearch(query.data ?? [], searchText);

  const title = t`Work types`;
  if (!query.data) {
    return <QueryFallback title={title} query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <Screen title={title}>
        <NoWorkTypesState />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      layout="fixed"
      addAction={{
        label: t`Add work type`,
        onPress: () => navigation.navigate('WorkTypeForm', {}),
      }}
    >
      <SearchField label={t`Search work types`} value={searchText} onChange={setSearchText} />
      <GroupedList
        sections={[
          { key: 'active', items: matches.filter(({ archivedAt }) => archivedAt === null) },
          {
            key: 'archived',
            header: { title: t({ message: 'Archived', context: 'work types' }) },
            items: matches.filter(({ archivedAt }) => archivedAt !== null),
          },
        ]}
        getKey={(workType) => workType.id}
        renderItem={(workType) => (
          <ListRow
            leading={
              <IconTile
                {...(workType.archivedAt === null ? ENTRY_ICONS.piecework : { icon: Archive })}
              />
            }
            title={workType.name}
            subtitle={formatUnitPrice(workType)}
            hasChevron
            onPress={() => navigation.navigate('WorkTypeForm', { workTypeId: workType.id })}
          />
        )}
        emptyState={<NoMatchState query={searchText} onClear={() => setSearchText('')} />}
      />
    </Screen>
  );
}
