import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import type { WorkTypeValues } from './useWorkTypeFormOptions';
import type { WorkTypeListItem } from '../../database/workTypes/listWorkTypes';
import { UNITS } from '../../domain/records';
import { UNIT_LABELS } from '../../i18n/labels';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { MoneyField } from '../../ui/form/MoneyField';
import { TextField } from '../../ui/form/TextField';
import type { ParsedForm } from '../../ui/form/useParsedForm';

type WorkTypeFieldsProps = Pick<ParsedForm<WorkTypeValues>, 'fields'> & {
  /** Null for a new work type. */
  workType: WorkTypeListItem | null;
};

export function WorkTypeFields({ fields, workType }: WorkTypeFieldsProps): ReactNode {
  const { t } = useLingui();
  const units = workType?.hasEntries ? [workType.unit] : UNITS;
  return (
    <>
      <TextField
        field={fields.name}
        label={t({ message: 'Name', context: 'work type' })}
        placeholder={t`For example, brick laying`}
        autoFocus={workType === null}
      />
      <ChoiceField
        field={fields.unit}
        label={t`Unit`}
        hint={
          workType?.hasEntries
            ? t`This work type has entries, so its unit cannot change.`
            : undefined
        }
        options={units.map((unit) => ({
          value: unit,
          label: unit === 'other' ? t({ message: 'Other', context: 'unit' }) : t(UNIT_LABELS[unit]),
        }))}
      />
      <MoneyField
        field={fields.unitPrice}
        label={t`Unit price`}
        hint={workType?.hasEntries ? t`Past entries keep their price.` : undefined}
      />
    </>
  );
}
