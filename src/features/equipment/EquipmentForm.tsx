import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { LocationField } from './LocationField';
import { PhotoField } from './PhotoField';
import { ResponsibleWorkerField } from './ResponsibleWorkerField';
import { useStatusOptions } from './useStatusOptions';
import { saveEquipment } from '../../database/equipment/saveEquipment';
import type { LocationUsage } from '../../domain/equipment/locations';
import type { Equipment, Worker } from '../../domain/records';
import { MAX_NAME_LENGTH, parseOptionalText, parseRequiredText } from '../../domain/textRules';
import { Columns } from '../../ui/Columns';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldLayout } from '../../ui/form/FieldLayout';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

const IDENTIFIER_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

export type EquipmentFormData = {
  /** Null for a new item. */
  item: Equipment | null;
  /** The item's code, or the suggestion for a new item. */
  code: string;
  locations: LocationUsage[];
  workers: Worker[];
};

export function EquipmentForm({
  title,
  item,
  code,
  locations,
  workers,
}: EquipmentFormData & { title: string }): ReactNode {
  const { t } = useLingui();
  const { showSuccess } = useFeedback();
  const statusOptions = useStatusOptions();
  const save = useDatabaseMutation(saveEquipment);

  const form = useScreenForm({
    defaultValues: {
      name: item?.name ?? '',
      code,
      serial: item?.serial ?? '',
      photoFileName: item?.photoFileName ?? null,
      location: item?.location ?? '',
      responsibleWorkerId: item?.responsibleWorkerId ?? null,
      status: item?.status ?? 'in_use',
    },
    parsers: {
      name: (text) => parseRequiredText(text, MAX_NAME_LENGTH),
      code: (text) => parseRequiredText(text, MAX_NAME_LENGTH),
      serial: (text) => parseOptionalText(text, MAX_NAME_LENGTH),
      location: (text) => parseOptionalText(text, MAX_NAME_LENGTH) ?? '',
    },
    issueFields: { equipmentCodeTaken: 'code', responsibleWorkerArchived: 'responsibleWorkerId' },
    async onSubmit(values) {
      await save({ ...values, equipmentId: item?.id });
      showSuccess(t`Item saved`);
      form.close();
    },
  });
  const { fields } = form;

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save item`} />}>
      <TextField
        field={fields.name}
        label={t({ message: 'Name', context: 'equipment' })}
        autoFocus={item === null}
      />
      <Columns>
        <TextField
          {...IDENTIFIER_INPUT}
          field={fields.code}
          label={t({ message: 'Code', context: 'inventory code' })}
        />
        <TextField
          {...IDENTIFIER_INPUT}
          field={fields.serial}
          label={t`Serial number`}
          placeholder={t`Optional`}
        />
      </Columns>
      <FieldLayout label={t`Photo`}>
        <PhotoField
          isCompact
          fileName={fields.photoFileName.value}
          onChange={fields.photoFileName.setValue}
        />
      </FieldLayout>
      <LocationField
        field={fields.location}
        locations={locations}
        placeholder={t`Where is it now?`}
      />
      <ResponsibleWorkerField field={fields.responsibleWorkerId} workers={workers} />
      <ChoiceField field={fields.status} label={t`Status`} options={statusOptions} />
    </Screen>
  );
}
