import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Banknote from 'lucide-react-native/icons/banknote';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useWorkerAnonymization } from './useWorkerAnonymization';
import { deleteWorkers, restoreWorkers } from '../../database/workers/deleteWorkers';
import type { WorkerDetail } from '../../database/workers/getWorker';
import { describeIssue } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { type MenuItem, useMenu } from '../../ui/sheet/useMenu';
import { useConfirm } from '../../ui/useConfirm';
import { useUndoableDelete } from '../shared/useUndoableDelete';

const WORKER_DELETION = {
  deleteRecord: deleteWorkers,
  restoreRecord: restoreWorkers,
  message: msg`Worker deleted`,
};

/** The menu is empty while `worker` is null. */
export function useWorkerMenu(worker: WorkerDetail | null): ReturnType<typeof useMenu> {
  const { t } = useLingui();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const deleteWorker = useUndoableDelete(WORKER_DELETION);
  const requestAnonymization = useWorkerAnonymization();
  const archiveLabel = t({ message: 'Archive', context: 'verb' });

  async function requestDeletion({ id, name, hasRecords }: WorkerDetail): Promise<void> {
    if (!hasRecords) {
      deleteWorker({ workerIds: [id] }, navigation.goBack);
      return;
    }
    const shouldArchive = await confirm({
      title: t`Cannot delete this worker`,
      message: describeIssue(
        { code: 'workerHasRecords', workerId: id, workerName: name },
        formatter,
      ),
      confirmLabel: archiveLabel,
    });
    if (shouldArchive) {
      navigation.navigate('WorkerArchive', { workerIds: [id] });
    }
  }

  function listItems(worker: WorkerDetail): (MenuItem | false)[] {
    const workerId = worker.id;
    const isActive = worker.archivedAt === null;
    const isEditable = worker.anonymizedAt === null;
    return [
      isEditable && {
        label: t`Edit`,
        icon: Pencil,
        onPress: () => navigation.navigate('WorkerForm', { workerId }),
      },
      {
        label: t`Rate history`,
        icon: Banknote,
        onPress: () => navigation.navigate('RateHistory', { workerId }),
      },
      isActive && {
        label: archiveLabel,
        icon: Archive,
        onPress: () => navigation.navigate('WorkerArchive', { workerIds: [workerId] }),
      },
      !isActive &&
        isEditable && {
          label: t`Bring back`,
          icon: ArchiveRestore,
          onPress: () => navigation.navigate('WorkerRehire', { workerId }),
        },
      // Stays after anonymization, so that a failed purge can be repeated.
      !isActive && {
        label: t`Remove personal details`,
        icon: Eraser,
        isDestructive: true,
        onPress: () => requestAnonymization(worker),
      },
      (isActive || !worker.hasRecords) && {
        label: t`Delete`,
        icon: Trash,
        isDestructive: true,
        onPress: () => requestDeletion(worker),
      },
    ];
  }

  return useMenu(worker?.name ?? '', worker ? listItems(worker) : []);
}
