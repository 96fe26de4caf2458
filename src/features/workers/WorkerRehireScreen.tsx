import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { loadWorkerForm } from './loadWorkerForm';
import { WorkerFallback } from './WorkerFallback';
import { WorkerRow } from './WorkerRow';
import { rehireWorker } from '../../database/workers/archiveWorkers';
import type { CalendarDate } from '../../domain/dates';
import type { WorkerProfile } from '../../domain/workers/workerProfile';
import { useFormatter } from '../../i18n/FormatterProvider';
import type { RouteProps } from '../../routes';
import { RowCard } from '../../ui/Card';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { useScreenForm } from '../../ui/form/useScreenForm';
import { RadioRow } from '../../ui/list/RadioRow';
import { Screen } from '../../ui/screen/Screen';
import { DateField } from '../shared/DateField';
import { useDatabaseMutation } from '../shared/useDatabaseMutation';
import { useDatabaseQuery } from '../shared/useDatabaseQuery';
import { useFeedback } from '../shared/useFeedback';

type WorkerRehireFormProps = { title: string; worker: WorkerProfile; firstOpenDate: CalendarDate };

function WorkerRehireForm({ title, worker, firstOpenDate }: WorkerRehireFormProps): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatter();
  const { showSuccess } = useFeedback();
  const saveRehire = useDatabaseMutation(rehireWorker);

  const form = useScreenForm({
    defaultValues: { hasGap: true, startDate: firstOpenDate },
    parsers: {},
    async onSubmit({ hasGap, startDate }) {
      await saveRehire({ workerId: worker.id, startDate: hasGap ? startDate : null });
      showSuccess(t`Worker brought back`);
      form.close();
    },
  });
  const { fields, values } = form;

  const date = worker.endDate && formatDate(worker.endDate, 'withYear');
  return (
    <Screen title={title} isForm footer={<SubmitButton form={form} label={title} />}>
      <RowCard>
        <WorkerRow worker={worker} detail={date && t`Last working day: ${date}`} />
      </RowCard>
      <RowCard>
        <RadioRow
          title={t`Rehire from a date`}
          subtitle={t`The time away is not paid.`}
          isSelected={values.hasGap}
          onPress={() => fields.hasGap.setValue(true)}
        />
        <RadioRow
          title={t`Continue without a gap`}
          subtitle={t`As if never archived. A salary covers the time away.`}
          isSelected={!values.hasGap}
          onPress={() => fields.hasGap.setValue(false)}
        />
      </RowCard>
      {values.hasGap && <DateField field={fields.startDate} label={t`First day back`} />}
    </Screen>
  );
}

export function WorkerRehireScreen({ route }: RouteProps<'WorkerRehire'>): ReactNode {
  const { t } = useLingui();
  const query = useDatabaseQuery(loadWorkerForm, route.params);
  const title = t`Bring back`;
  if (!query.data?.worker) {
    return <WorkerFallback title={title} isForm query={query} />;
  }
  const { worker, defaults } = query.data;
  return <WorkerRehireForm title={title} worker={worker} firstOpenDate={defaults.firstOpenDate} />;
}
