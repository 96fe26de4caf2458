import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useUnitPriceLabel } from './useUnitPriceLabel';
import { useWorkTypeFormOptions } from './useWorkTypeFormOptions';
import { useWorkTypeSearch } from './useWorkTypeSearch';
import { WorkTypeFields } from './WorkTypeFields';
import type { WorkType } from '../../domain/records';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useGuardedClose } from '../../ui/form/useGuardedClose';
import { useParsedForm } from '../../ui/form/useParsedForm';
import { IconTile } from '../../ui/IconTile';
import { GroupedList } from '../../ui/list/GroupedList';
import { RadioRow } from '../../ui/list/RadioRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/sheet/Sheet';
import { NoMatchState } from '../../ui/states/NoMatchState';
import { ENTRY_ICONS } from '../shared/entryIcons';

type WorkTypePickerProps = {
  workTypes: readonly WorkType[];
  selectedId: string | undefined;
  onSelect: (workType: WorkType) => void;
  onClose: () => void;
};

/** The list and the form for a new work type share one Sheet: iOS cannot swap two Modals at once. */
export function WorkTypePicker({
  workTypes,
  selectedId,
  onSelect,
  onClose,
}: WorkTypePickerProps): ReactNode {
  const { t } = useLingui();
  const formatUnitPrice = useUnitPriceLabel();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(workTypes.length === 0);
  const matches = useWorkTypeSearch(workTypes, searchText);
  const form = useParsedForm(useWorkTypeFormOptions(null, selectWorkType));

  function selectWorkType(workType: WorkType): void {
    onClose();
    onSelect(workType);
  }

  function openForm(): void {
    form.fields.name.setValue(searchText);
    setIsAdding(true);
  }

  const requestClose = useGuardedClose(form, onClose);

  if (isAdding) {
    return (
      <Sheet
        title={t`New work type`}
        onClose={requestClose}
        footer={<SubmitButton form={form} label={t`Save work type`} />}
      >
        <WorkTypeFields fields={form.fields} workType={null} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t`Choose a work type`}
      layout="fixed"
      onClose={onClose}
      footer={
        <Button label={t`Add work type`} icon={Plus} variant="secondary" onPress={openForm} />
      }
    >
      <SearchField label={t`Search work types`} value={searchText} onChange={setSearchText} />
      <GroupedList
        sections={[{ key: 'matches', items: matches }]}
        getKey={(workType) => workType.id}
        renderItem={(workType) => (
          <RadioRow
            leading={<IconTile {...ENTRY_ICONS.piecework} />}
            title={workType.name}
            subtitle={formatUnitPrice(workType)}
            isSelected={workType.id === selectedId}
            onPress={() => selectWorkType(workType)}
          />
        )}
        emptyState={<NoMatchState query={searchText} onClear={() => setSearchText('')} />}
      />
    </Sheet>
  );
}
