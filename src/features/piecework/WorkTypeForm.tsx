import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useWorkTypeFormOptions } from './useWorkTypeFormOptions';
import { WorkTypeFields } from './WorkTypeFields';
import { deleteWorkType, restoreWorkType } from '../../database/workTypes/deleteWorkType';
import type { WorkTypeListItem } from '../../database/workTypes/listWorkTypes';
import { setWorkTypeArchived } from '../../database/workTypes/setWorkTypeArchived';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import { useUndoableDelete } from '../shared/useUndoableDelete';

const WORK_TYPE_DELETION = {
  deleteRecord: deleteWorkType,
  restoreRecord: restoreWorkType,
  message: msg`Work type deleted`,
};

/** `workType` is null for a new work type. */
type WorkTypeFormProps = { title: string; workType: WorkTypeListItem | null };

export function WorkTypeForm({ title, workType }: WorkTypeFormProps): ReactNode {
  const { t } = useLingui();
  const { runAction, showSuccess } = useFeedback();
  const setArchived = useDatabaseMutation(setWorkTypeArchived);
  const deleteWithUndo = useUndoableDelete(WORK_TYPE_DELETION);
  const form = useScreenForm(useWorkTypeFormOptions(workType, handleSaved));
  const isArchived = workType !== null && workType.archivedAt !== null;

  function handleSaved(): void {
    showSuccess(t`Work type saved`);
    form.close();
  }

  async function toggleArchived(workTypeId: string): Promise<void> {
    await setArchived({ workTypeId, isArchived: !isArchived });
    showSuccess(isArchived ? t`Work type brought back` : t`Work type archived`, () =>
      setArchived({ workTypeId, isArchived }),
    );
    if (!form.isDirty) {
      form.close();
    }
  }

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save work type`} />}>
      {isArchived && (
        <Banner
          tone="neutral"
          icon={Archive}
          message={t`This work type is archived. Bring it back to add entries.`}
        />
      )}
      <WorkTypeFields fields={form.fields} workType={workType} />
      {(isArchived || workType?.hasEntries) && (
        <Button
          label={isArchived ? t`Bring back` : t`Archive work type`}
          icon={isArchived ? ArchiveRestore : Archive}
          variant="secondary"
          onPress={() => runAction(() => toggleArchived(workType.id))}
        />
      )}
      {workType && !workType.hasEntries && (
        <Button
          label={t`Delete work type`}
          icon={Trash}
          variant="danger"
          onPress={() => deleteWithUndo(workType.id, form.close)}
        />
      )}
    </Screen>
  );
}
