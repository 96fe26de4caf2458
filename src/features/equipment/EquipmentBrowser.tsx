import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { EquipmentFilters } from './EquipmentFilters';
import { EquipmentList } from './EquipmentList';
import type { ItemSelection } from './useItemSelection';
import { useShareEquipmentList } from './useShareEquipmentList';
import type { EquipmentFilter, EquipmentListItem } from '../../domain/equipment/filterEquipment';
import type { Worker } from '../../domain/records';
import { Button } from '../../ui/Button';
import { Screen, type ScreenProps } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { useMenu } from '../../ui/sheet/useMenu';
import type { Action } from '../../ui/TextButton';
import type { Labeled } from '../shared/useWorkerDirectory';

type EquipmentBrowserProps = {
  title: string;
  items: readonly EquipmentListItem[];
  workers: readonly Labeled<Worker>[];
  initialFilter: EquipmentFilter;
  selection: ItemSelection;
  addAction: Action;
};

/** The equipment list with its search, filters, menu and selection mode. */
export function EquipmentBrowser({
  title,
  items,
  workers,
  initialFilter,
  selection,
  addAction,
}: EquipmentBrowserProps): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const shareEquipmentList = useShareEquipmentList();
  const [filter, setFilter] = useState(initialFilter);
  const menu = useMenu(title, [
    {
      label: t`Select items`,
      description: t`Move or hand over several at once`,
      icon: ListChecks,
      onPress: () => selection.toggleIds([]),
    },
    {
      label: t`Export list`,
      description: t`All items, as a spreadsheet`,
      icon: Share,
      onPress: shareEquipmentList,
    },
  ]);

  function getSelectionProps(selectedIds: ReadonlySet<string>): Omit<ScreenProps, 'children'> {
    const selectedCount = selectedIds.size;
    return {
      title: t`${plural(selectedCount, { one: '# selected', other: '# selected' })}`,
      headerAction: { label: t`Cancel`, icon: X, onPress: selection.exitSelection },
      footer: (
        <Button
          label={t`Move / hand over`}
          icon={ArrowRightLeft}
          isDisabled={selectedCount === 0}
          onPress={() => navigation.navigate('EquipmentMove', { equipmentIds: [...selectedIds] })}
        />
      ),
    };
  }

  return (
    <Screen
      layout="fixed"
      {...(selection.selectedIds
        ? getSelectionProps(selection.selectedIds)
        : { title, headerAction: menu.openAction, addAction })}
    >
      <SearchField
        label={t`Name, code or serial`}
        value={filter.query ?? ''}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <EquipmentFilters items={items} workers={workers} filter={filter} onChange={setFilter} />
      <EquipmentList
        items={items}
        filter={filter}
        selection={selection}
        onChangeFilter={setFilter}
      />
      {menu.sheet}
    </Screen>
  );
}
