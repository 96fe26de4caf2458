import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { loadWorkerForm } from './loadWorkerForm';
import { RATE_DELETION } from './rateDeletion';
import { RateFields, START_DATE_ISSUE_FIELDS } from './RateFields';
import { useRateInput } from './useRateInput';
import { WorkerFallback } from './WorkerFallback';
import { WorkerRow } from './WorkerRow';
import { correctRate } from '../../database/workers/correctRate';
import { replaceRateHistories } from '../../database/workers/editRateHistories';
import { updateWorker } from '../../database/workers/updateWorker';
import type { CalendarDate } from '../../domain/dates';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import type { RouteProps } from '../../routes';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useFeedback } from '../shared/useFeedback';
import { useUndoableDelete } from '../shared/useUndoableDelete';

type RateFormProps = {
  title: string;
  worker: WorkerProfile;
  /** Undefined for a new change. */
  rateId: string | undefined;
  firstOpenDate: CalendarDate;
};

function RateForm({ title, worker, rateId, firstOpenDate }: RateFormProps): ReactNode {
  const { t } = useLingui();
  const { getRateValues, parseBaseRate } = useRateInput();
  const { showSuccess } = useFeedback();
  const saveCorrection = useDatabaseMutation(correctRate);
  const saveWorker = useDatabaseMutation(updateWorker);
  const restoreRates = useDatabaseMutation(replaceRateHistories);
  const deleteRate = useUndoableDelete(RATE_DELETION);
  // Read once: an Undo that removes the row must not turn this correction into a new change.
  const [rate] = useState(worker.rates.find(({ id }) => id === rateId));

  const form = useScreenForm({
    defaultValues: {
      ...getRateValues(rate ?? worker.rate),
      startDate: rate?.startDate ?? firstOpenDate,
      endDate: rate?.endDate ?? firstOpenDate,
    },
    parsers: { baseRate: parseBaseRate },
    issueFields: rate?.endDate ? undefined : START_DATE_ISSUE_FIELDS,
    async onSubmit({ endDate, ...rateChange }) {
      if (rate) {
        await saveCorrection({
          ...rateChange,
          endDate: rate.endDate && endDate,
          workerId: worker.id,
          rateId: rate.id,
        });
      } else {
        await saveWorker({ ...worker, workerId: worker.id, rateChange });
      }
      showSuccess(t`Rate saved`, () => restoreRates(worker.rates));
      form.close();
    },
  });
  const { fields } = form;

  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={t`Save rate`} />}>
      <RowCard>
        <WorkerRow worker={worker} subtitle={worker.role} />
      </RowCard>
      <RateFields fields={fields} />
      <DateField
        field={fields.startDate}
        label={t`Applies from`}
        hint={rate ? undefined : t`Earlier days keep their rate.`}
      />
      {!!rate?.endDate && <DateField field={fields.endDate} label={t`Applies through`} />}
      {rate && worker.rates.length > 1 && (
        <Button
          label={t`Delete rate`}
          icon={Trash}
          variant="danger"
          onPress={() => deleteRate({ workerId: worker.id, rateId: rate.id }, form.close)}
        />
      )}
    </Screen>
  );
}

export function RateFormScreen({ route }: RouteProps<'RateForm'>): ReactNode {
  const { t } = useLingui();
  const { workerId, rateId } = route.params;
  const query = useDatabaseQuery(loadWorkerForm, { workerId });
  const title = rateId ? t`Correct rate` : t`Change rate`;
  if (!query.data?.worker) {
    return <WorkerFallback title={title} isForm query={query} />;
  }
  const { worker, defaults } = query.data;
  return (
    <RateForm
      title={title}
      worker={worker}
      rateId={rateId}
      firstOpenDate={defaults.firstOpenDate}
    />
  );
}
