import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';

import type { WorkerBalance } from './useWorkerBalances';
import { searchWorkers } from '../../domain/workers/workerNames';
import { joinDetails } from '../../i18n/joinDetails';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/list/ListRow';
import { RadioRow } from '../../ui/list/RadioRow';
import type { SectionHeaderProps } from '../../ui/list/SectionHeader';
import { getToggleAllLabel, toggleSelection } from '../../ui/list/selection';
import { SearchSheet } from '../../ui/sheet/SearchSheet';
import { useNetValue } from '../shared/useNetValue';
import { WorkerAvatar } from '../shared/WorkerAvatar';

type WorkerBalancePickerProps = {
  workers: readonly WorkerBalance[];
  selectedIds: readonly string[];
  allowsMultiple: boolean;
  onChange: (workerIds: readonly string[]) => void;
  onClose: () => void;
};

/** One press chooses a worker and closes the sheet, until the user switches to checkboxes. */
export function WorkerBalancePicker({
  workers,
  selectedIds,
  allowsMultiple,
  onChange,
  onClose,
}: WorkerBalancePickerProps): ReactNode {
  const { t } = useLingui();
  const getNetValue = useNetValue();
  const selectedCount = selectedIds.length;
  const [isMultiple, setIsMultiple] = useState(selectedCount > 1);
  const selection = new Set(selectedIds);

  function toggleWorkers(ids: readonly string[]): void {
    setIsMultiple(true);
    onChange([...toggleSelection(selection, ids)]);
  }

  function getHeader(listedWorkers: readonly WorkerBalance[]): SectionHeaderProps {
    const ids = listedWorkers.map(({ id }) => id);
    const label = t(getToggleAllLabel(selection, ids));
    return {
      title: isMultiple
        ? t`${plural(selectedCount, { one: '# selected', other: '# selected' })}`
        : t`Balance for the period`,
      action: allowsMultiple ? { label, onPress: () => toggleWorkers(ids) } : undefined,
    };
  }

  function renderWorker(worker: WorkerBalance): ReactNode {
    const isSelected = selection.has(worker.id);
    const rowProps = {
      leading: <WorkerAvatar worker={worker} />,
      title: worker.name,
      subtitle: joinDetails(`#${worker.number}`, worker.role),
      ...(worker.net !== null && getNetValue(worker.net)),
    };
    return isMultiple ? (
      <ListRow {...rowProps} isChecked={isSelected} onPress={() => toggleWorkers([worker.id])} />
    ) : (
      <RadioRow
        {...rowProps}
        isSelected={isSelected}
        onPress={() => {
          onClose();
          onChange([worker.id]);
        }}
      />
    );
  }

  const footer = isMultiple ? (
    <Button label={t`Done`} onPress={onClose} />
  ) : (
    <Button
      label={t`Choose several`}
      icon={ListChecks}
      variant="secondary"
      onPress={() => setIsMultiple(true)}
    />
  );
  return (
    <SearchSheet
      title={isMultiple ? t`Choose workers` : t`Choose a worker`}
      searchLabel={t`Search by name or role`}
      findItems={(query) => searchWorkers(workers, query)}
      getHeader={getHeader}
      renderItem={renderWorker}
      footer={allowsMultiple && footer}
      onClose={onClose}
    />
  );
}
