import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { BatchWorkerList } from './BatchWorkerList';
import { DateStepper } from './DateStepper';
import { useShiftBatchForm } from './useShiftBatchForm';
import type { RouteProps } from '../../routes';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Screen } from '../../ui/screen/Screen';
import { SearchField } from '../../ui/SearchField';
import { ClosedDateBanner } from '../shared/ClosedPeriodBanner';
import { QueryFallback } from '../shared/QueryFallback';
import { useToday } from '../shared/TodayProvider';

const MIN_SEARCHABLE_WORKER_COUNT = 16;

export function BatchShiftEntryScreen({ route }: RouteProps<'BatchShiftEntry'>): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  const form = useShiftBatchForm(route.params.date ?? today);
  const { query, date, searchText } = form;
  const shiftCount = form.shifts.length;
  const absenceCount = form.absences.length;
  const isEmpty = shiftCount + absenceCount === 0;

  function getSaveLabel(): string {
    if (isEmpty) {
      return t`Nothing to save`;
    }
    if (absenceCount === 0) {
      return t`${plural(shiftCount, { one: 'Save # shift', other: 'Save # shifts' })}`;
    }
    if (shiftCount === 0) {
      return t`${plural(absenceCount, { one: 'Save # absence', other: 'Save # absences' })}`;
    }
    return t`Save ${plural(shiftCount, { one: '# shift', other: '# shifts' })} and ${plural(absenceCount, { one: '# absence', other: '# absences' })}`;
  }

  const title = t`Log the day`;
  if (!query.data) {
    return <QueryFallback title={title} isForm query={query} />;
  }
  return (
    <Screen
      title={title}
      isForm
      layout="fixed"
      footer={
        form.rows.length > 0 && (
          <SubmitButton
            form={form}
            label={getSaveLabel()}
            isDisabled={isEmpty || query.isPreviousData}
          />
        )
      }
    >
      <DateStepper date={date} onSelectDate={form.selectDate} />
      <ClosedDateBanner date={date} />
      {(form.rows.length >= MIN_SEARCHABLE_WORKER_COUNT || searchText !== '') && (
        <SearchField
          label={t`Search by name or role`}
          value={searchText}
          onChange={form.setSearchText}
        />
      )}
      <BatchWorkerList form={form} previousDate={query.data.previousDate} />
    </Screen>
  );
}
