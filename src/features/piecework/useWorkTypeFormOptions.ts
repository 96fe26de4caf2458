import { saveWorkType } from '../../database/workTypes/saveWorkType';
import type { Money } from '../../domain/money';
import type { Unit, WorkType } from '../../domain/records';
import { MAX_NAME_LENGTH, parseRequiredText } from '../../domain/textRules';
import { useNumberInput } from '../../ui/form/useNumberInput';
import type { FormOptions } from '../../ui/form/useParsedForm';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';

export type WorkTypeValues = { name: string; unit: Unit; unitPrice: string };

type WorkTypeParsers = { name: (text: string) => string; unitPrice: (text: string) => Money };

/** Shared by the Work type form and the picker's inline form. A null `workType` adds a new one. */
export function useWorkTypeFormOptions(
  workType: WorkType | null,
  onSaved: (savedWorkType: WorkType) => void,
): FormOptions<WorkTypeValues, WorkTypeParsers> {
  const { formatMoneyInput, parsePrice } = useNumberInput();
  const save = useDatabaseMutation(saveWorkType);
  return {
    defaultValues: {
      name: workType?.name ?? '',
      unit: workType?.unit ?? 'pcs',
      unitPrice: workType ? formatMoneyInput(workType.unitPrice) : '',
    },
    parsers: { name: (text) => parseRequiredText(text, MAX_NAME_LENGTH), unitPrice: parsePrice },
    issueFields: { duplicateWorkTypeName: 'name', workTypeUnitLocked: 'unit' },
    onSubmit: async (values) => onSaved(await save({ ...values, workTypeId: workType?.id })),
  };
}
