import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';

import { PieceAmountCard } from './PieceAmountCard';
import { useUnitPriceLabel } from './useUnitPriceLabel';
import { WorkTypePicker } from './WorkTypePicker';
import { getLastWorkType } from '../../database/piecework/getLastWorkType';
import { savePieceEntry } from '../../database/piecework/savePieceEntry';
import type { CalendarDate } from '../../domain/dates';
import { requireChoice } from '../../domain/parsing';
import { getDefaultUnitPrice, QUANTITY_RULE } from '../../domain/piecework/pieceAmount';
import type { PieceEntry, Worker, WorkType } from '../../domain/records';
import { MAX_NOTE_LENGTH, parseOptionalText } from '../../domain/textRules';
import { UNIT_LABELS } from '../../i18n/labels';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { MoneyField } from '../../ui/form/MoneyField';
import { SelectField } from '../../ui/form/SelectField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { DATE_ISSUE_FIELDS, DateField } from '../shared/DateField';
import { PIECE_ENTRY_DELETION } from '../shared/entryDeletions';
import { useDatabaseContext } from '../shared/StorageContext';
import { useToday } from '../shared/TodayProvider';
import { useConfirmedSave } from '../shared/useConfirmedSave';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';
import { useUndoableDelete } from '../shared/useUndoableDelete';
import { WorkerField } from '../shared/WorkerField';

export type PieceEntryFormData = {
  workers: Worker[];
  /** The active work types, and that of `entry`. */
  workTypes: WorkType[];
  /** Null for a new entry. */
  entry: PieceEntry | null;
  workerId: string | null;
  workType: WorkType | null;
  date: CalendarDate | undefined;
};

export function PieceEntryForm({
  title,
  workers,
  workTypes,
  entry,
  ...defaults
}: PieceEntryFormData & { title: string }): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const context = useDatabaseContext();
  const formatUnitPrice = useUnitPriceLabel();
  const { formatMoneyInput, formatNumberInput, parseNumber, parsePrice } = useNumberInput();
  const { runAction, showSuccess } = useFeedback();
  const save = useDatabaseMutation(savePieceEntry);
  const saveWithConfirmations = useConfirmedSave();
  const deleteEntry = useUndoableDelete(PIECE_ENTRY_DELETION);
  const hasChosenWorkTypeRef = useRef(entry !== null);

  const getPriceText = (workType: WorkType | null): string =>
    workType ? formatMoneyInput(getDefaultUnitPrice(workType, entry)) : '';

  const form = useScreenForm({
    defaultValues: {
      workerId: defaults.workerId,
      date: defaults.date ?? today,
      workType: defaults.workType,
      quantity: entry ? formatNumberInput(entry.quantityThousandths, QUANTITY_RULE) : '',
      unitPrice: getPriceText(defaults.workType),
      note: entry?.note ?? '',
    },
    parsers: {
      workerId: requireChoice<string>,
      workType: requireChoice<WorkType>,
      quantity: (text) => parseNumber(text, QUANTITY_RULE),
      unitPrice: parsePrice,
      note: (text) => parseOptionalText(text, MAX_NOTE_LENGTH),
    },
    issueFields: {
      entryForArchivedWorker: 'workerId',
      ...DATE_ISSUE_FIELDS,
      workTypeArchived: 'workType',
      pieceAmountTooLarge: 'quantity',
    },
    async onSubmit({ workType, quantity, ...values }) {
      const input = { ...values, workTypeId: workType.id, quantityThousandths: quantity };
      await saveWithConfirmations((confirmations) =>
        save({ ...input, pieceEntryId: entry?.id, confirmations }),
      );
      showSuccess(t`Entry saved`);
      form.close();
    },
  });
  const { fields, values } = form;

  function setWorkType(workType: WorkType): void {
    if (workType.id !== values.workType?.id) {
      fields.workType.setValue(workType);
      fields.unitPrice.setValue(getPriceText(workType));
    }
  }

  async function applyLastWorkType(workerId: string): Promise<void> {
    const lastWorkType = await getLastWorkType(context, workerId);
    // A typed quantity or price belongs to the work type that was shown at the time.
    const hasTyped = values.quantity !== '' || values.unitPrice !== getPriceText(values.workType);
    if (lastWorkType && !hasTyped && !hasChosenWorkTypeRef.current) {
      setWorkType(lastWorkType);
    }
  }

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save entry`} />}>
      <ClosedDateBanner date={values.date} />
      <WorkerField
        field={fields.workerId}
        workers={workers}
        onSelect={(workerId) => runAction(() => applyLastWorkType(workerId))}
      />
      <DateField field={fields.date} label={t`Date`} />
      <SelectField
        field={fields.workType}
        label={t`Work type`}
        placeholder={t`Choose a work type`}
        text={values.workType?.name ?? null}
        hint={values.workType ? formatUnitPrice(values.workType) : undefined}
        renderPicker={(closePicker) => (
          <WorkTypePicker
            workTypes={workTypes}
            selectedId={values.workType?.id}
            onClose={closePicker}
            onSelect={(workType) => {
              hasChosenWorkTypeRef.current = true;
              setWorkType(workType);
            }}
          />
        )}
      />
      <Columns>
        <TextField
          field={fields.quantity}
          label={t`Quantity`}
          placeholder="0"
          inputMode="decimal"
          suffix={values.workType ? t(UNIT_LABELS[values.workType.unit]) : undefined}
        />
        <MoneyField field={fields.unitPrice} label={t`Unit price`} />
      </Columns>
      <PieceAmountCard
        quantityText={values.quantity}
        priceText={values.unitPrice}
        unit={values.workType?.unit ?? 'other'}
      />
      <TextField field={fields.note} label={t`Note`} placeholder={t`Optional`} />
      {entry && (
        <Button
          label={t`Delete entry`}
          icon={Trash}
          variant="danger"
          onPress={() => deleteEntry(entry.id, form.close)}
        />
      )}
    </Screen>
  );
}
