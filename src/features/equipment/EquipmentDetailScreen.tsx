import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { EquipmentOverview } from './EquipmentOverview';
import { MoveRow } from './MoveRow';
import { deleteEquipment, restoreEquipment } from '../../database/equipment/deleteEquipment';
import { type EquipmentDetail, getEquipment } from '../../database/equipment/getEquipment';
import type { DatabaseContext } from '../../database/transaction';
import { listWorkers } from '../../database/workers/listWorkers';
import { type CalendarDate, getDateParts } from '../../domain/dates';
import type { Worker } from '../../domain/records';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteParams, RouteProps } from '../../routes';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { GroupedList } from '../../ui/list/GroupedList';
import { ListRow } from '../../ui/list/ListRow';
import { Section } from '../../ui/list/SectionHeader';
import { Screen } from '../../ui/screen/Screen';
import { useMenu } from '../../ui/sheet/useMenu';
import { EmptyState } from '../../ui/states/EmptyState';
import { QueryFallback } from '../shared/QueryFallback';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useUndoableDelete } from '../shared/useUndoableDelete';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

const EQUIPMENT_DELETION = {
  deleteRecord: deleteEquipment,
  restoreRecord: restoreEquipment,
  message: msg`Item deleted`,
};

async function loadEquipmentDetail(
  context: DatabaseContext,
  params: RouteParams['EquipmentDetail'],
): Promise<{ item: EquipmentDetail | null; workers: Worker[] }> {
  return { item: await getEquipment(context, params), workers: await listWorkers(context) };
}

export function EquipmentDetailScreen({
  navigation,
  route,
}: RouteProps<'EquipmentDetail'>): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const currentYear = getDateParts(useToday()).year;
  const query = useDatabaseQuery(loadEquipmentDetail, route.params);
  const { getWorker } = useWorkerDirectory(query.data?.workers);
  const deleteItem = useUndoableDelete(EQUIPMENT_DELETION);
  const item = query.data?.item;
  const title = item?.name ?? '';
  const menu = useMenu(title, [
    {
      label: t`Edit item`,
      icon: Pencil,
      onPress: () => navigation.navigate('EquipmentForm', route.params),
    },
    {
      label: t`Delete item`,
      description: t`Its history is deleted too`,
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteItem(route.params, navigation.goBack),
    },
  ]);

  if (item === undefined) {
    return <QueryFallback title={title} query={query} />;
  }
  if (item === null) {
    return (
      <Screen title={title}>
        <EmptyState icon={Trash} tone="neutral" title={t`This item was deleted`} />
      </Screen>
    );
  }

  const formatHistoryDate = (date: CalendarDate): string =>
    formatDate(date, getDateParts(date).year === currentYear ? 'short' : 'withYear');
  const historyHeader = { title: t`History` };
  return (
    <Screen
      title={title}
      layout="fixed"
      headerAction={menu.openAction}
      footer={
        <Button
          label={t`Move / hand over`}
          icon={ArrowRightLeft}
          onPress={() => navigation.navigate('EquipmentMove', { equipmentIds: [item.id] })}
        />
      }
    >
      <GroupedList
        header={
          <EquipmentOverview
            item={item}
            worker={item.responsibleWorkerId ? getWorker(item.responsibleWorkerId) : null}
            responsibleSince={item.responsibleSince && formatHistoryDate(item.responsibleSince)}
          />
        }
        sections={[{ key: 'history', header: historyHeader, items: item.moves }]}
        getKey={(move) => move.id}
        renderItem={(move) => (
          <MoveRow
            move={move}
            dateText={formatHistoryDate(move.date)}
            isLatest={move === item.moves[0]}
            getWorker={getWorker}
          />
        )}
        emptyState={
          <Section {...historyHeader}>
            <RowCard>
              <ListRow
                leading={<IconTile icon={ArrowRightLeft} />}
                title={t`No moves yet`}
                subtitle={t`Each change of location or worker is recorded here.`}
              />
            </RowCard>
          </Section>
        }
      />
      {menu.sheet}
    </Screen>
  );
}
