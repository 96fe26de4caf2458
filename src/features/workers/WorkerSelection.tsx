import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { WorkerRow } from './WorkerRow';
import { searchWorkers } from '../../domain/workers/workerNames';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/list/GroupedList';
import { getToggleAllLabel, toggleSelection } from '../../ui/list/selection';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { NoMatchState } from '../../ui/states/NoMatchState';
import type { Labeled } from '../shared/useWorkerDirectory';

type WorkerSelectionProps = {
  activeWorkers: readonly Labeled<WorkerProfile>[];
  onClose: () => void;
};

/** The selection mode of the Workers screen. Going back ends it, and so does archiving. */
export function WorkerSelection({ activeWorkers, onClose }: WorkerSelectionProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  usePreventRemove(true, onClose);

  const workerIds = activeWorkers.map(({ id }) => id).filter((id) => selectedIds.has(id));
  const selectedCount = workerIds.length;
  const isSelectionArchived = selectedCount < selectedIds.size;
  useEffect(() => {
    if (isSelectionArchived) {
      onClose();
    }
  }, [isSelectionArchived, onClose]);

  const toggleIds = (ids: string[]): void => setSelectedIds(toggleSelection(selectedIds, ids));
  const matches = searchWorkers(activeWorkers, searchText);
  const matchIds = matches.map(({ id }) => id);
  const header = {
    title: t`${plural(selectedCount, { one: '# selected', other: '# selected' })}`,
    action: {
      label: t(getToggleAllLabel(selectedIds, matchIds)),
      onPress: () => toggleIds(matchIds),
    },
  };
  return (
    <Screen
      title={t`Archive several`}
      isForm
      layout="fixed"
      footer={
        <Button
          label={t`Continue`}
          isDisabled={selectedCount === 0}
          onPress={() => navigation.navigate('WorkerArchive', { workerIds })}
        />
      }
    >
      <SearchField label={t`Search by name or role`} value={searchText} onChange={setSearchText} />
      <GroupedList
        sections={[{ key: 'matches', header, items: matches }]}
        getKey={(worker) => worker.id}
        renderItem={(worker) => (
          <WorkerRow
            worker={worker}
            isChecked={selectedIds.has(worker.id)}
            onPress={() => toggleIds([worker.id])}
          />
        )}
        emptyState={<NoMatchState query={searchText} onClear={() => setSearchText('')} />}
      />
    </Screen>
  );
}
