import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { LocationField } from './LocationField';
import { MovedItemsCard } from './MovedItemsCard';
import { ResponsibleWorkerField } from './ResponsibleWorkerField';
import { useStatusOptions } from './useStatusOptions';
import { moveEquipment, revertEquipmentMove } from '../../database/equipment/moveEquipment';
import type { LocationUsage } from '../../domain/equipment/locations';
import {
  applyChanges,
  type Assignment,
  getCommonAssignment,
  isChangedBy,
  isHandover,
} from '../../domain/equipment/moves';
import type { Equipment, EquipmentStatus, Worker } from '../../domain/records';
import { normalizeOptionalText } from '../../domain/text';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { Banner } from '../../ui/Banner';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useEquipmentListItems } from '../shared/useEquipmentListItems';
import { useFeedback } from '../shared/useFeedback';

/** The field value with which each item keeps its own worker or status. */
const UNCHANGED = 'unchanged';

type MoveValues = Omit<Assignment, 'status'> & {
  status: EquipmentStatus | typeof UNCHANGED;
  note: string;
};

export type MoveFormData = {
  items: Equipment[];
  locations: LocationUsage[];
  workers: Worker[];
};

function getChanges(values: Omit<MoveValues, 'note'>): Partial<Assignment> {
  const { location, responsibleWorkerId, status } = values;
  return {
    location: normalizeOptionalText(location) ?? undefined,
    responsibleWorkerId: responsibleWorkerId === UNCHANGED ? undefined : responsibleWorkerId,
    status: status === UNCHANGED ? undefined : status,
  };
}

export function MoveForm({ title, ...data }: MoveFormData & { title: string }): ReactNode {
  const { t } = useLingui();
  const { showSuccess } = useFeedback();
  const statusOptions = useStatusOptions();
  const move = useDatabaseMutation(moveEquipment);
  const undoMove = useDatabaseMutation(revertEquipmentMove);
  // Saving reloads `data`, which would rearrange the form during its closing transition.
  const [{ items, locations, workers }] = useState(data);
  const listItems = useEquipmentListItems(items, workers);
  const common = getCommonAssignment(items);
  const { location, responsibleWorkerId = UNCHANGED, status = UNCHANGED } = common;
  const defaultValues: MoveValues = { location: '', responsibleWorkerId, status, note: '' };

  const form = useScreenForm({
    defaultValues,
    parsers: {
      location: (text) => parseOptionalText(text, MAX_NAME_LENGTH) ?? '',
      note: (text) => parseOptionalText(text, MAX_NOTE_LENGTH),
    },
    issueFields: { responsibleWorkerArchived: 'responsibleWorkerId' },
    async onSubmit({ note, ...values }) {
      const changes = getChanges(values);
      const result = await move({ ...changes, note, equipmentIds: items.map(({ id }) => id) });
      const itemCount = items.filter((item) =>
        isHandover(item, applyChanges(item, changes)),
      ).length;
      showSuccess(
        itemCount === 0
          ? t`Status changed`
          : t`${plural(itemCount, { one: '# item moved', other: '# items moved' })}`,
        () => undoMove(result),
      );
      form.close();
    },
  });
  const { fields, values } = form;

  const changes = getChanges(values);
  const hasChanges = items.some((item) => isChangedBy(item, changes));
  const isLostItemMoved =
    changes.location !== undefined &&
    items.some((item) => applyChanges(item, changes).status === 'lost');
  const unchangedOption = { value: UNCHANGED, label: t`No change` } as const;

  return (
    <Screen
      title={title}
      isForm
      footer={<SubmitButton form={form} label={t`Save move`} isDisabled={!hasChanges} />}
    >
      <MovedItemsCard items={listItems} />
      <LocationField
        field={fields.location}
        locations={locations.filter((usage) => usage.location !== location)}
        placeholder={location ? t`Stays at ${location}` : unchangedOption.label}
      />
      <ResponsibleWorkerField
        field={fields.responsibleWorkerId}
        workers={workers}
        extraOptions={responsibleWorkerId === UNCHANGED ? [unchangedOption] : []}
      />
      <ChoiceField
        field={fields.status}
        label={t`Status`}
        options={status === UNCHANGED ? [unchangedOption, ...statusOptions] : statusOptions}
      />
      {isLostItemMoved && (
        <Banner
          tone="warning"
          message={t`A lost item’s location counts as unknown. If it was found, change its status.`}
        />
      )}
      <TextField
        field={fields.note}
        label={t`Note`}
        placeholder={t`Optional`}
        hint={values.note && !hasChanges ? t`Choose a new location, worker or status.` : undefined}
      />
    </Screen>
  );
}
