import { useLingui } from '@lingui/react/macro';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import type { WorkerFormData } from './loadWorkerForm';
import { RateDateField } from './RateDateField';
import { RateFields, START_DATE_ISSUE_FIELDS } from './RateFields';
import { SalaryPreview } from './SalaryPreview';
import { type RateValues, useRateInput } from './useRateInput';
import { createWorkers } from '../../database/workers/createWorkers';
import { updateWorker } from '../../database/workers/updateWorker';
import type { CalendarDate } from '../../domain/dates';
import { requireChoice, tryParse } from '../../domain/parsing';
import { hasSameTerms } from '../../domain/workers/rateHistory';
import { WORKER_NUMBER_RULE } from '../../domain/workers/workerNumbers';
import { WORKER_DETAIL_PARSERS } from '../../domain/workers/workerRules';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { useNumberInput } from '../../ui/form/useNumberInput';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useFeedback } from '../shared/useFeedback';

type WorkerFormProps = WorkerFormData & {
  title: string;
  /** Replaces going back after a save. */
  onSaved: (() => void) | undefined;
  onOpenImport: () => void;
  onOpenArchive: (workerId: string) => void;
};

export function WorkerForm({
  title,
  worker,
  defaults,
  onSaved,
  onOpenImport,
  onOpenArchive,
}: WorkerFormProps): ReactNode {
  const { t } = useLingui();
  const { parseNumber } = useNumberInput();
  const { getRateValues, parseBaseRate } = useRateInput();
  const { showSuccess } = useFeedback();
  const saveNewWorkers = useDatabaseMutation(createWorkers);
  const saveWorker = useDatabaseMutation(updateWorker);

  function isRateChanged(values: RateValues): boolean {
    const baseRate = tryParse(() => parseBaseRate(values.baseRate, values));
    return (
      worker !== null && baseRate !== null && !hasSameTerms(worker.rate, { ...values, baseRate })
    );
  }

  const form = useScreenForm({
    defaultValues: {
      name: worker?.name ?? '',
      ...getRateValues(worker?.rate),
      rateStartDate: null as CalendarDate | null,
      startDate: (worker ?? defaults).startDate,
      role: worker?.role ?? '',
      phoneNote: worker?.phoneNote ?? '',
      number: String((worker ?? defaults).number),
    },
    parsers: {
      ...WORKER_DETAIL_PARSERS,
      baseRate: parseBaseRate,
      rateStartDate: (date, values) => (isRateChanged(values) ? requireChoice(date) : null),
      number: (text) => parseNumber(text, WORKER_NUMBER_RULE),
    },
    // An edit has two dates that can cause the same issues, so those appear above the button.
    issueFields: { workerNumberTaken: 'number', ...(!worker && START_DATE_ISSUE_FIELDS) },
    async onSubmit({ payType, baseRate, rateStartDate, ...details }) {
      if (worker) {
        const rateChange = rateStartDate ? { payType, baseRate, startDate: rateStartDate } : null;
        await saveWorker({ ...details, workerId: worker.id, rateChange });
      } else {
        await saveNewWorkers({ workers: [{ ...details, payType, baseRate }] });
      }
      showSuccess(t`Worker saved`);
      form.close(onSaved);
    },
  });
  const { fields, values } = form;

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save worker`} />}>
      {!worker && (
        <Banner
          tone="primary"
          icon={ClipboardList}
          message={t`Adding several? Paste a list`}
          onPress={onOpenImport}
        />
      )}
      <TextField
        field={fields.name}
        label={t({ message: 'Name', context: 'person' })}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!worker}
      />
      <RateFields fields={fields} />
      {worker && isRateChanged(values) && (
        <RateDateField
          field={fields.rateStartDate}
          employment={{ startDate: values.startDate, endDate: worker.endDate }}
          defaults={defaults}
        />
      )}
      <DateField field={fields.startDate} label={t`Start date`} />
      {!worker && <SalaryPreview values={values} period={defaults.currentPeriod} />}
      <TextField field={fields.role} label={t`Role`} placeholder={t`Optional`} />
      <TextField field={fields.phoneNote} label={t`Phone note`} placeholder={t`Optional`} />
      <TextField
        field={fields.number}
        label={t`Worker number`}
        hint={t`Finds a worker quickly and tells namesakes apart.`}
        inputMode="numeric"
      />
      {worker?.archivedAt === null && (
        <Button
          label={t({ message: 'Archive', context: 'verb' })}
          icon={Archive}
          variant="secondary"
          onPress={() => onOpenArchive(worker.id)}
        />
      )}
    </Screen>
  );
}
