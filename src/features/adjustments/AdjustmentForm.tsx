import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { AbsenceFields } from './AbsenceFields';
import { ADJUSTMENT_TEXTS } from './adjustmentTexts';
import { AmountPreview } from './AmountPreview';
import { KindSegments } from './KindSegments';
import type { AdjustmentFormData } from './loadAdjustmentForm';
import { useAdjustmentForm } from './useAdjustmentForm';
import { useWorkerBalances } from './useWorkerBalances';
import { WorkersField } from './WorkersField';
import { tryParse } from '../../domain/parsing';
import { ADJUSTMENT_KINDS } from '../../domain/records';
import { listSelectableWorkers } from '../../domain/workers/selectableWorkers';
import { Button } from '../../ui/Button';
import { MoneyField } from '../../ui/form/MoneyField';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { Screen } from '../../ui/screen/Screen';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { DateField } from '../shared/DateField';
import { ABSENCE_DELETION, ADJUSTMENT_DELETION } from '../shared/entryDeletions';
import { useUndoableDelete } from '../shared/useUndoableDelete';

const MONEY_KINDS = ADJUSTMENT_KINDS.filter((kind) => kind !== 'absence');

export function AdjustmentForm({ data }: { data: AdjustmentFormData }): ReactNode {
  const { t } = useLingui();
  const { parseAmount } = useNumberInput();
  const deleteAdjustment = useUndoableDelete(ADJUSTMENT_DELETION);
  const deleteAbsence = useUndoableDelete(ABSENCE_DELETION);
  const form = useAdjustmentForm(data);
  const { fields, values } = form;
  const { adjustment, absence } = data;
  const workers = useWorkerBalances(data.workers, values.date, adjustment);

  function deleteEntry(): void {
    if (adjustment) {
      deleteAdjustment(adjustment.id, form.close);
    } else if (absence) {
      deleteAbsence(absence, form.close);
    }
  }

  const isNew = !adjustment && !absence;
  const texts = ADJUSTMENT_TEXTS[values.kind];
  const selectedIds = new Set(values.workerIds);
  const selectedWorkers = workers.filter(({ id }) => selectedIds.has(id));
  const workerCount = selectedWorkers.length;
  const saveLabel =
    workerCount > 1
      ? t`${plural(workerCount, { one: 'Save for # worker', other: 'Save for # workers' })}`
      : t(texts.save);
  return (
    <Screen
      title={t(isNew ? texts.newTitle : texts.editTitle)}
      isForm
      footer={<SubmitButton form={form} label={saveLabel} />}
    >
      <ClosedDateBanner date={values.date} />
      {!absence && (
        <KindSegments
          kinds={isNew ? ADJUSTMENT_KINDS : MONEY_KINDS}
          value={values.kind}
          onChange={fields.kind.setValue}
        />
      )}
      <WorkersField
        field={fields.workerIds}
        workers={listSelectableWorkers(workers, data.workerId)}
        selectedWorkers={selectedWorkers}
        allowsMultiple={isNew}
      />
      <DateField field={fields.date} label={t`Date`} />
      {values.kind === 'absence' ? (
        <AbsenceFields form={form} savedAbsence={absence} />
      ) : (
        <>
          <MoneyField
            field={fields.amount}
            label={t`Amount`}
            autoFocus={isNew && data.workerId !== null}
          />
          <AmountPreview
            kind={values.kind}
            date={values.date}
            amount={tryParse(() => parseAmount(values.amount))}
            workers={selectedWorkers}
          />
        </>
      )}
      <TextField
        field={fields.reason}
        label={t`Reason`}
        placeholder={t`Optional`}
        hint={values.kind === 'absence' ? undefined : t`Shown on the payslip.`}
      />
      {!isNew && (
        <Button label={t`Delete entry`} icon={Trash} variant="danger" onPress={deleteEntry} />
      )}
    </Screen>
  );
}
