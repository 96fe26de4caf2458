import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { WorkerRow } from './WorkerRow';
import { archiveWorkers, revertWorkerArchive } from '../../database/workers/archiveWorkers';
import type { EquipmentListItem } from '../../domain/equipment/filterEquipment';
import type { Equipment } from '../../domain/records';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { Banner } from '../../ui/Banner';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { GroupedList, type ListSection } from '../../ui/list/GroupedList';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { EquipmentRow } from '../shared/EquipmentRow';
import { useToday } from '../shared/TodayProvider';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useEquipmentListItems } from '../shared/useEquipmentListItems';
import { useFeedback } from '../shared/useFeedback';
import { useWorkerDirectory } from '../shared/useWorkerDirectory';

export type WorkerArchiveData = { workers: WorkerProfile[]; equipment: Equipment[] };

export function WorkerArchiveForm({
  title,
  workers,
  equipment,
}: WorkerArchiveData & { title: string }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const listItems = useEquipmentListItems(equipment, workers);
  const { sortedWorkers } = useWorkerDirectory(workers);
  const { showSuccess } = useFeedback();
  const saveArchive = useDatabaseMutation(archiveWorkers);
  const undoArchive = useDatabaseMutation(revertWorkerArchive);
  const workerCount = workers.length;
  const onlyWorker = workerCount === 1 && workers[0];
  const itemCount = equipment.length;

  // No `issueFields`: the list can scroll the date out of view, so its issues go above the button.
  const form = useScreenForm({
    defaultValues: { endDate: today },
    parsers: {},
    async onSubmit({ endDate }) {
      const result = await saveArchive({ workerIds: workers.map(({ id }) => id), endDate });
      showSuccess(
        t`${plural(workerCount, { one: '# worker archived', other: '# workers archived' })}`,
        () => undoArchive(result),
      );
      form.close();
    },
  });

  const handOverAction = {
    label: t`Hand over all`,
    onPress: () =>
      navigation.navigate('EquipmentMove', { equipmentIds: equipment.map(({ id }) => id) }),
  };
  const sections: ListSection<EquipmentListItem | WorkerProfile>[] = [
    {
      key: 'equipment',
      header: { title: t`Equipment`, action: handOverAction },
      items: listItems,
    },
    { key: 'workers', header: { title: t`Workers` }, items: onlyWorker ? [] : sortedWorkers },
  ];
  const submitLabel = t`${plural(workerCount, { one: 'Archive # worker', other: 'Archive # workers' })}`;
  return (
    <Screen
      title={title}
      isForm
      layout="fixed"
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      <GroupedList
        header={
          <>
            {onlyWorker && (
              <RowCard>
                <WorkerRow worker={onlyWorker} />
              </RowCard>
            )}
            <DateField
              field={form.fields.endDate}
              label={t`Last working day`}
              hint={t`Pay stops after this day. Earnings and history are kept.`}
            />
            {itemCount > 0 && (
              <Banner
                tone="warning"
                icon={TriangleAlert}
                message={t`${plural(itemCount, {
                  one: '# item has not been handed over.',
                  other: '# items have not been handed over.',
                })}`}
              />
            )}
          </>
        }
        sections={sections}
        getKey={({ id }) => id}
        renderItem={(item) =>
          'code' in item ? <EquipmentRow item={item} /> : <WorkerRow worker={item} />
        }
      />
    </Screen>
  );
}
