import { useLingui } from '@lingui/react/macro';

import type { Worker } from '../../domain/records';
import { useServices } from '../../services/ServicesContext';
import { removePersonalDetails } from '../../storage/removePersonalDetails';
import { useConfirm } from '../../ui/useConfirm';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

/** Returns the function that asks for confirmation, then anonymizes an archived worker. */
export function useWorkerAnonymization(): (worker: Worker) => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const { runAction, showSuccess } = useFeedback();
  const services = useServices();
  const saveAnonymization = useDatabaseMutation(removePersonalDetails);
  return async ({ id: workerId, number }) => {
    const replacementName = t`Former worker ${number}`;
    const isConfirmed = await confirm({
      title: t`Remove personal details?`,
      message: t`The name becomes “${replacementName}”. The role, phone note and notes are erased for good, and all amounts stay. Backups and files you have shared do not change.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(async () => {
        await saveAnonymization(services, { workerId, replacementName });
        showSuccess(t`Personal details removed`);
      });
    }
  };
}
